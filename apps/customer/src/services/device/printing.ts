import type { Html } from '@hantar/core';
import { printAsync } from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(page: Html): Promise<void> {
  try {
    await printAsync({ html: page.text });
  } catch (error) {
    // iOS rejects when the dialog is closed without printing.
    const wasClosed = error instanceof Error && error.message.includes('did not complete');
    if (!wasClosed) throw error;
  }
}
