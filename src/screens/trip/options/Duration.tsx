import { Text } from '../../../components';
import { formatDuration } from '../../../i18n/formatter';

interface DurationProps {
  minutes: number;
  variant: 'sheetTitle' | 'title';
}

/** A duration with large figures and small units. */
export function Duration({ minutes, variant }: DurationProps) {
  const parts = formatDuration(minutes).split(/(\d+)/);
  return (
    <Text variant={variant} isTabular>
      {parts.map((part, index) =>
        /\d/.test(part) ? (
          part
        ) : (
          <Text key={index} variant="caption" weight="semiBold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
