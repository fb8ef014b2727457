import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '../../domain/scheduling/schedule';
import type { Thread } from '../../domain/threads/thread';
import { getThreadTitle } from '../../i18n/thread-title';
import { SimBadge } from '../../ui/badges';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADIUS } from '../../ui/theme';
import { ThreadAvatar } from '../../ui/thread-avatar';
import { Touchable } from '../../ui/touchable';
import { useSimSlotIndex } from '../sims/use-sim-slot-index';
import { ScheduleContent } from './schedule-content';
import { ScheduleStatus } from './schedule-status';
import { useScheduleActions } from './use-schedule-actions';

export type ScheduleItem = { schedule: Schedule; thread: Thread };

export const ScheduleCard = memo(function ScheduleCard({
  schedule,
  thread,
}: ScheduleItem): ReactNode {
  const { actions, dialog } = useScheduleActions(schedule);
  const slotIndex = useSimSlotIndex(schedule.subId);
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/thread/${thread.id}`)} style={styles.summary}>
        <View style={styles.heading}>
          <ThreadAvatar thread={thread} size={40} />
          <View style={styles.titles}>
            <Text weight="semibold" numberOfLines={1}>
              {getThreadTitle(thread)}
            </Text>
            <ScheduleStatus schedule={schedule} />
          </View>
          {slotIndex !== null && <SimBadge slotIndex={slotIndex} />}
        </View>
        <ScheduleContent schedule={schedule} />
      </Touchable>
      <View style={styles.actions}>
        {actions.map(({ label, isDanger, onPress }) => (
          <Button
            key={label}
            variant={isDanger ? 'dangerText' : 'text'}
            label={label}
            onPress={onPress}
          />
        ))}
      </View>
      {dialog}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 12, marginHorizontal: 16, padding: 0 },
  summary: { borderRadius: RADIUS.card, gap: 12, padding: 16, paddingBottom: 4 },
  heading: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  titles: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: 4 },
});
