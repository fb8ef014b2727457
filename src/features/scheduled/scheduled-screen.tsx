import pauseIcon from '@iconify-icons/material-symbols/pause-circle-outline-rounded';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-send-rounded';
import { LegendList } from '@legendapp/list/react-native';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listSchedules } from '../../database/schedules';
import type { Database } from '../../database/schema';
import { getThreads } from '../../database/threads/get-threads';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { LoadingState, SkeletonCards } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { useServices } from '../data/services-context';
import { ExactAlarmBanner } from './exact-alarm-banner';
import { ScheduleCard, type ScheduleItem } from './schedule-card';

export function ScheduledScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('scheduled.title')}>
      <ScheduleList />
    </Screen>
  );
}

function ScheduleList(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const query = useQuery({ queryKey: ['schedules'], queryFn: () => listScheduleItems(database) });

  if (query.isPending) {
    return (
      <LoadingState>
        <SkeletonCards rowCounts={[1, 1, 1]} />
      </LoadingState>
    );
  }
  if (query.isError) {
    return <ErrorState message={t('scheduled.loadFailed')} onRetry={query.refetch} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={scheduleIcon}
        title={t('scheduled.empty.title')}
        message={t('scheduled.empty.message')}
        action={{ label: t('scheduled.empty.action'), onPress: () => router.push('/new') }}
      />
    );
  }
  return (
    <LegendList
      data={query.data}
      keyExtractor={({ schedule }) => String(schedule.id)}
      renderItem={({ item }) => <ScheduleCard {...item} />}
      ListHeaderComponent={
        <Notices hasPaused={query.data.some(({ schedule }) => schedule.isPaused)} />
      }
      recycleItems={false}
      style={styles.list}
    />
  );
}

function Notices({ hasPaused }: { hasPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.notices}>
      <ExactAlarmBanner
        title={t('scheduled.exactAlarms.refusedTitle')}
        message={t('scheduled.exactAlarms.refusedMessage')}
        style={styles.notice}
      />
      {hasPaused && (
        <Banner
          icon={pauseIcon}
          tone="primary"
          title={t('scheduled.paused.title')}
          message={t('scheduled.paused.message')}
          style={styles.notice}
        />
      )}
    </View>
  );
}

async function listScheduleItems(database: Database): Promise<ScheduleItem[]> {
  const schedules = await listSchedules(database);
  const threads = await getThreads(
    database,
    schedules.map(({ threadId }) => threadId),
  );
  return schedules.flatMap((schedule) => {
    const thread = threads.get(schedule.threadId);
    return thread ? [{ schedule, thread }] : [];
  });
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notices: { paddingHorizontal: 16, paddingTop: 16 },
  notice: { marginBottom: 12 },
});
