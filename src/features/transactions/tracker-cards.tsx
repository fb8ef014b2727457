import electricityIcon from '@iconify-icons/material-symbols/bolt-rounded';
import dismissIcon from '@iconify-icons/material-symbols/close-small-rounded';
import parcelIcon from '@iconify-icons/material-symbols/local-shipping-rounded';
import billIcon from '@iconify-icons/material-symbols/receipt-long-rounded';
import { useQuery } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { deleteTrackerMark, insertTrackerMark } from '../../database/spending/tracker-marks';
import { listArrivingParcels, listDueBills } from '../../database/spending/trackers';
import { DAY_MS } from '../../domain/time/durations';
import type { OpenBill } from '../../domain/trackers/list-open-bills';
import type { OpenParcel } from '../../domain/trackers/list-open-parcels';
import { formatMoney } from '../../i18n/format-money';
import { getBillTitle, getDueLabel } from '../../i18n/ledger-labels';
import { getSenderName } from '../../i18n/thread-title';
import { Card } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { useToast } from '../../ui/toast';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { openSourceMessage } from '../spending/spending-routes';

type CardProps = {
  tracker: OpenBill | OpenParcel;
  icon: IconSource;
  color: ColorName;
  status: string;
  title: string;
  detail: string;
};

const DUE_SOON_MS = 5 * DAY_MS;

/** The bills that are due and the parcels on their way, most urgent first. */
export function TrackerCards(): ReactNode {
  const { clock, database } = useServices();
  const { data } = useQuery({
    queryKey: ['trackers'],
    queryFn: async () => ({
      bills: await listDueBills(database, clock.getTimeMs()),
      parcels: await listArrivingParcels(database, clock.getTimeMs()),
    }),
  });
  const { bills = [], parcels = [] } = data ?? {};
  if (bills.length + parcels.length === 0) {
    return null;
  }
  const nowMs = clock.getTimeMs();
  const [urgentBills, laterBills] = partition(bills, (bill) => isDueSoon(bill, nowMs));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {urgentBills.map((bill) => (
        <BillCard key={bill.trackerKey} bill={bill} nowMs={nowMs} />
      ))}
      {parcels.map((parcel) => (
        <ParcelCard key={parcel.messageId} parcel={parcel} nowMs={nowMs} />
      ))}
      {laterBills.map((bill) => (
        <BillCard key={bill.trackerKey} bill={bill} nowMs={nowMs} />
      ))}
    </ScrollView>
  );
}

function isDueSoon({ dueAtMs }: OpenBill, nowMs: number): boolean {
  return dueAtMs - nowMs <= DUE_SOON_MS;
}

function BillCard({ bill, nowMs }: { bill: OpenBill; nowMs: number }): ReactNode {
  const upcomingColor = isDueSoon(bill, nowMs) ? 'warning' : 'onSurfaceVariant';
  return (
    <TrackerCard
      tracker={bill}
      icon={bill.kind === 'electricity' ? electricityIcon : billIcon}
      color={bill.dueAtMs <= nowMs ? 'error' : upcomingColor}
      status={getDueLabel(bill, nowMs)}
      title={getBillTitle(bill)}
      detail={formatMoney(bill.amountMinor, bill.currency, { decimals: 'auto' })}
    />
  );
}

function ParcelCard({ parcel, nowMs }: { parcel: OpenParcel; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const isArrivingToday =
    parcel.state === 'outForDelivery' && isSameDay(parcel.occurredAtMs, nowMs);
  return (
    <TrackerCard
      tracker={parcel}
      icon={parcelIcon}
      color={parcel.state === 'delayed' ? 'warning' : 'success'}
      status={t(isArrivingToday ? 'spending.arrivingToday' : 'spending.onItsWay')}
      title={t('spending.parcel', { name: getSenderName(parcel.senderKey, null) })}
      detail={t(`spending.parcelStates.${parcel.state}`)}
    />
  );
}

function TrackerCard({ tracker, icon, color, status, title, detail }: CardProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useToast();
  const restoreMutation = useAction(() =>
    deleteTrackerMark(database, tracker.trackerKey, 'dismissed'),
  );
  const dismissMutation = useAction(async () => {
    await insertTrackerMark(database, tracker.trackerKey, 'dismissed');
    showToast(t('spending.cardDismissed'), {
      label: t('common.undo'),
      onPress: restoreMutation.mutate,
    });
  });
  return (
    <View style={styles.item}>
      <Card onPress={() => openSourceMessage(tracker)} style={styles.card}>
        <View style={styles.status}>
          <Icon source={icon} size={16} color={color} />
          <Text variant="label" weight="semibold" color={color}>
            {status}
          </Text>
        </View>
        <Text weight="medium">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {detail}
        </Text>
      </Card>
      <IconButton
        icon={dismissIcon}
        color="onSurfaceVariant"
        label={t('spending.dismissCard', { title })}
        onPress={dismissMutation.mutate}
        style={styles.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 8, paddingHorizontal: 16 },
  item: { flexGrow: 1, minWidth: 140 },
  card: { flexGrow: 1, paddingHorizontal: 14, paddingVertical: 12 },
  status: { alignItems: 'center', flexDirection: 'row', gap: 4, marginBottom: 4, marginEnd: 28 },
  dismiss: { end: 0, position: 'absolute', top: -3 },
});
