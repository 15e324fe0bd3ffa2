import type { SvgIconComponent } from '@mui/icons-material';
import AirIcon from '@mui/icons-material/Air';
import VanIcon from '@mui/icons-material/AirportShuttleOutlined';
import ParkingIcon from '@mui/icons-material/LocalParkingOutlined';
import MapIcon from '@mui/icons-material/MapOutlined';
import NewsIcon from '@mui/icons-material/NewspaperOutlined';
import { Card, Divider, ListItemButton, Stack } from '@mui/material';
import { Link } from 'react-router-dom';

import { describeLevel } from '../../src/air/category.ts';
import { formatQuantity } from '../../src/lib/formatNumbers.ts';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { formatDate, formatDateWithWeekday } from '../lib/formats.ts';
import type { Overview } from './fetchOverview.ts';
import { IconTile } from './IconTile.tsx';

interface SummaryRowProps {
  icon: SvgIconComponent;
  path: string;
  title: string;
  detail: string;
}

function SummaryRow({ icon, path, title, detail }: SummaryRowProps) {
  return (
    <ListItemButton component={Link} to={path} sx={{ gap: 2, px: 2.5, py: 1.5 }}>
      <IconTile icon={icon} color="info" />
      <TwoLineText title={title} detail={detail} />
    </ListItemButton>
  );
}

export function RiderSummary({ overview }: { overview: Overview }) {
  const { lots, forecast, post, openings, lastServiceDate } = overview;
  const closedCount = lots.filter((lot) => lot.status === 'closed').length;
  const openCount = lots.filter((lot) => lot.status === 'open').length;
  const seatCount = openings.reduce((sum, opening) => sum + opening.seatsOpen, 0);

  return (
    <Card>
      <Stack divider={<Divider />}>
        <SummaryRow
          icon={ParkingIcon}
          path="/lots"
          title={formatQuantity(openCount, 'open lot')}
          detail={`${closedCount || 'None'} closed today`}
        />
        <SummaryRow
          icon={AirIcon}
          path="/forecasts"
          title={forecast ? describeLevel(forecast) : 'No forecast yet'}
          detail={
            forecast
              ? `Forecast for ${formatDateWithWeekday(forecast.forecastDate)}`
              : 'Air quality'
          }
        />
        <SummaryRow
          icon={NewsIcon}
          path="/news"
          title={post?.title ?? 'No news yet'}
          detail="Latest post"
        />
        <SummaryRow
          icon={VanIcon}
          path="/vanpools"
          title={formatQuantity(openings.length, 'vanpool opening')}
          detail={`${formatQuantity(seatCount, 'seat')} to fill`}
        />
        <SummaryRow
          icon={MapIcon}
          path="/region"
          title={lastServiceDate ? `Trips through ${formatDate(lastServiceDate)}` : 'No trips yet'}
          detail="Transit schedule"
        />
      </Stack>
    </Card>
  );
}
