import { printAsync } from 'expo-print';

/** In points. iOS takes its margins from here, Android from the page's styles. */
const MARGIN = 45;

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: { left: MARGIN, top: MARGIN, right: MARGIN, bottom: MARGIN } });
  } catch (error) {
    // iOS rejects when the dialog is merely closed.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
