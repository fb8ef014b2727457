import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLanguage, i18n } from '../../src/i18n/i18n';
import { getDirection } from '../../src/i18n/languages';
import { Simulator } from '../simulator/simulator';

export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const { hasSimulator, phone } = window.preview;
  const app = <LanguageRoot>{children}</LanguageRoot>;
  return hasSimulator ? <Simulator phone={phone}>{app}</Simulator> : app;
}

/** react-native-web resolves start and end from the `dir` attribute, not the `direction` style. */
function LanguageRoot({ children }: { children: ReactNode }): ReactNode {
  useTranslation(undefined, { i18n });
  const attributes = { dir: getDirection(getLanguage()), lang: getLanguage() };
  return (
    <View {...attributes} role="main" style={styles.app}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, overflow: 'hidden' } });
