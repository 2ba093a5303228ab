import type { TextFile } from '../types/files';

/** How the share sheet is told what a file is: by MIME type on Android, and by UTI on iOS. */
export const FILE_FORMATS: Record<TextFile['format'], { mimeType: string; UTI: string }> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  calendar: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};
