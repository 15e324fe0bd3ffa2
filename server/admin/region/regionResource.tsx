import MapIcon from '@mui/icons-material/MapOutlined';
import type { ResourceProps } from 'react-admin';

import { FileReportPage } from './FileReportPage.tsx';
import { RegionPage } from './RegionPage.tsx';

export const regionResource: ResourceProps = {
  name: 'region',
  options: { label: 'Schedules and maps' },
  icon: MapIcon,
  list: RegionPage,
  show: FileReportPage,
};
