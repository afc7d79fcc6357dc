import { Linking, StyleSheet } from 'react-native';

import { t } from '../../i18n/translate';
import { Touchable } from '../../ui/Touchable';
import { Txt } from '../../ui/Txt';

/** The data's licence asks for a link wherever the data is shown. */
export function WeatherCredit() {
  return (
    <Touchable role="link" onPress={() => void Linking.openURL('https://open-meteo.com/')} style={styles.link}>
      <Txt face="caption" color="accent" style={styles.text}>
        {t('weather.credit')}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' }, text: { textDecorationLine: 'underline' } });
