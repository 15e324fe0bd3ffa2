import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import { Button } from '@mui/material';

export function ExportButton({ url }: { url: string }) {
  return (
    <Button href={url} download variant="outlined" startIcon={<DownloadIcon />}>
      Export CSV
    </Button>
  );
}
