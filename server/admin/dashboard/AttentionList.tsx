import CheckIcon from '@mui/icons-material/CheckCircleOutlined';
import ErrorIcon from '@mui/icons-material/ErrorOutlineOutlined';
import InfoIcon from '@mui/icons-material/MarkChatUnreadOutlined';
import WarningIcon from '@mui/icons-material/WarningAmberOutlined';
import { Box, Button, Card, Divider, Stack, Typography } from '@mui/material';
import { Link } from 'react-router-dom';

import type { AttentionItem } from './attentionItems.ts';
import { IconTile } from './IconTile.tsx';

const ICONS = { error: ErrorIcon, warning: WarningIcon, info: InfoIcon, success: CheckIcon };

type RowProps = Omit<AttentionItem, 'severity'> & { severity: keyof typeof ICONS };

function AttentionRow({ severity, title, detail, action }: RowProps) {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', flexWrap: 'wrap', gap: 2, p: 2.5 }}>
      <IconTile icon={ICONS[severity]} color={severity} />
      <Box sx={{ flex: '1 1 240px', overflowWrap: 'anywhere' }}>
        <Typography variant="h3">{title}</Typography>
        <Typography color="textSecondary">{detail}</Typography>
      </Box>
      {action && (
        <Button component={Link} to={action.path} variant="outlined">
          {action.label}
        </Button>
      )}
    </Stack>
  );
}

export function AttentionList({ items }: { items: AttentionItem[] }) {
  return (
    <Card>
      {items.length === 0 && (
        <AttentionRow
          severity="success"
          title="Nothing needs attention"
          detail="The forecast and the schedule are current, and all feedback is handled."
        />
      )}
      <Stack divider={<Divider />}>
        {items.map((item) => (
          <AttentionRow key={item.title} {...item} />
        ))}
      </Stack>
    </Card>
  );
}
