import groupIcon from '@iconify-icons/material-symbols/group-rounded';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { LoadingState, Skeleton, SkeletonCards } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useIdParameter } from '../data/use-id-parameter';
import { useThread } from '../data/use-thread';
import { GroupDetails } from './group-details';

export function GroupInfoScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('groups.info.title')} hasSurface={false} isScrollable>
      <GroupInfo />
    </Screen>
  );
}

function GroupInfo(): ReactNode {
  const { t } = useTranslation();
  const groupQuery = useThread(useIdParameter('threadId'));

  if (groupQuery.isPending) {
    return (
      <LoadingState>
        <View style={styles.skeletonHeader}>
          <Skeleton width={88} height={88} />
          <Skeleton width={160} height={22} />
        </View>
        <SkeletonCards rowCounts={[3, 3]} color="surface" />
      </LoadingState>
    );
  }
  if (groupQuery.isError) {
    return <ErrorState message={t('groups.info.loadFailed')} onRetry={groupQuery.refetch} />;
  }
  if (groupQuery.data?.kind !== 'group') {
    return (
      <EmptyState
        icon={groupIcon}
        title={t('groups.info.missingTitle')}
        message={t('groups.info.missingMessage')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return <GroupDetails group={groupQuery.data} />;
}

const styles = StyleSheet.create({
  skeletonHeader: { alignItems: 'center', gap: 16, paddingBottom: 40 },
});
