import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { AppText } from '../components/AppText';
import { CalendarDeniedHint } from '../components/CalendarDeniedHint';
import { useDeviceCalendars } from '../hooks/useDeviceCalendars';
import { useFeedback } from '../hooks/useFeedback';
import { LIGHT_PALETTE, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface CalendarSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  hasDueDate: boolean;
}

export function CalendarSwitch({ value, onChange, hasDueDate }: CalendarSwitchProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { attempt } = useFeedback();
  const { access, requestAccess } = useDeviceCalendars();
  const [wasRefused, setWasRefused] = useState(false);
  const hint = !hasDueDate
    ? t('rules.calendarNeedsDueDate')
    : value && access === 'none' && t('calendar.inBrowser');

  async function toggle(turnOn: boolean): Promise<void> {
    onChange(turnOn);
    if (!turnOn || (await requestAccess())) return;
    onChange(false);
    setWasRefused(true);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.label}>
          {t('calendar.add')}
        </AppText>
        <Switch
          testID="todo-calendar"
          aria-label={t('calendar.add')}
          value={value}
          disabled={!hasDueDate && !value}
          trackColor={{ false: palette.controlBorder, true: palette.accent }}
          thumbColor={LIGHT_PALETTE.card}
          style={styles.switch}
          {...WEB_THUMB}
          onValueChange={(turnOn) => attempt(() => toggle(turnOn))}
        />
      </View>
      {hint && (
        <AppText variant="small" tone="secondary">
          {hint}
        </AppText>
      )}
      {access === 'denied' && (value || wasRefused) && <CalendarDeniedHint />}
    </View>
  );
}

/** react-native-web would paint the thumb teal when on. */
const WEB_THUMB = { activeThumbColor: LIGHT_PALETTE.card };

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  row: { minHeight: TOUCH_TARGET_PX, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  switch: Platform.select({ web: { width: 52, height: 28 }, default: {} }),
});
