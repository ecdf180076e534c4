import { StyleSheet } from 'react-native';
import { CODE_FONT } from '../../../ui/rich-text/look';

export const codeStyles = StyleSheet.create({
  text: { fontFamily: CODE_FONT, fontSize: 14, lineHeight: 22 },
  tall: { height: 180 },
});
