import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import type { ImageName } from '../../constants/images';
import { SPACING } from '../../constants/layout';
import { getReminder } from '../../domain/reminders/getReminder';
import { REMINDER_TEXTS } from '../../domain/reminders/reminderTexts';
import { REMINDER_KINDS, type ReminderKind } from '../../domain/reminders/types';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectProfile } from '../../store/profile/profileSlice';
import { AppText } from '../AppText';
import { ArtworkTile } from '../Artwork';
import { Banner } from '../Banner';
import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { formatWeekdays } from '../profile/profileOptions';
import { SectionHeader } from '../SectionHeader';
import { Column, Row } from '../Stack';
import { Toggle } from './Toggle';
import { useReminderControls } from './useReminderControls';

const TILE_SIZE = 40;
const REMINDER_ARTWORK: Record<ReminderKind, { name: ImageName; tint: ColorName }> = {
  meal: { name: 'steaming-bowl', tint: 'breakfastTint' },
  weighIn: { name: 'balance-scale', tint: 'shakeTint' },
  workout: { name: 'person-lifting-weights', tint: 'lunchTint' },
};

export function RemindersSection() {
  const { DateTimeInput } = useServices();
  const { trainingWeekdays } = useAppSelector(selectProfile);
  const controls = useReminderControls();
  return (
    <>
      <SectionHeader title="Reminders" />
      {controls.isHintVisible && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title="Notifications are off"
          message="Allow them for Helpings in your phone’s settings to get reminders."
          action={{ label: 'Open settings', onPress: controls.openSettings }}
        />
      )}
      <ListCard>
        {REMINDER_KINDS.map(kind => {
          const { enabled, time } = getReminder(controls.reminders, kind);
          const { label } = REMINDER_TEXTS[kind];
          const isOn = enabled && controls.hasPermission;
          return (
            <Column key={kind}>
              <ListRow
                leading={<ArtworkTile size={TILE_SIZE} {...REMINDER_ARTWORK[kind]} />}
                title={label}
                subtitle={kind === 'workout' ? formatWeekdays(trainingWeekdays) : 'Every day'}
                trailing={
                  <Toggle
                    label={`${label} reminder`}
                    isOn={isOn}
                    onChange={isEnabled => controls.setEnabled(kind, isEnabled)}
                  />
                }
              />
              {isOn && (
                <Row style={styles.timeRow}>
                  <Icon name="time-outline" size={18} color="secondaryText" />
                  <AppText variant="small" color="secondaryText" style={styles.timeLabel}>
                    Remind me at
                  </AppText>
                  <Column>
                    <DateTimeInput
                      mode="time"
                      label={`${label} reminder time`}
                      value={time}
                      onChange={nextTime => controls.setTime(kind, nextTime)}
                    />
                  </Column>
                </Row>
              )}
            </Column>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    marginLeft: TILE_SIZE + SPACING.betweenCards,
    marginTop: -SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  timeLabel: { flex: 1 },
});
