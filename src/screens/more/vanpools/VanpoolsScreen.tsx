import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VanpoolOpening } from '../../../api/generated';
import {
  ContentPlaceholder,
  DetailHeader,
  LastUpdatedNotice,
  Screen,
  ThemedRefreshControl,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { OpeningCard } from './OpeningCard';
import { OpeningSkeletons } from './OpeningSkeletons';
import { useOpenings } from './useOpenings';

function renderOpening({ item }: { item: VanpoolOpening }) {
  return <OpeningCard opening={item} />;
}

export function VanpoolsScreen({ navigation }: RootScreenProps<'Vanpools'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const openings = useOpenings();
  const isSubscribed = useAppSelector((state) => state.alerts.preferences.vanpool);

  const emptyAction = isSubscribed
    ? { label: t('common.refresh'), onPress: openings.refresh }
    : { label: t('vanpools.empty.action'), onPress: () => navigation.navigate('Notifications') };

  return (
    <Screen>
      <DetailHeader title={t('vanpools.title')} />
      <FlashList
        data={openings.data}
        keyExtractor={({ id }) => id}
        renderItem={renderOpening}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          <ThemedRefreshControl refreshing={openings.isRefreshing} onRefresh={openings.refresh} />
        }
        ListHeaderComponent={<LastUpdatedNotice resource={openings} style={styles.notice} />}
        ListEmptyComponent={
          <ContentPlaceholder
            request={openings}
            isEmpty={openings.data !== undefined}
            emptyState={{
              illustration: 'van',
              title: t('vanpools.empty.title'),
              message: t('vanpools.empty.message'),
              action: emptyAction,
            }}
            offlineTitle={t('vanpools.offlineTitle')}
            skeleton={<OpeningSkeletons />}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
