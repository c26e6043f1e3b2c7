import { UNDOCUMENTED_TEXT } from '@/domain/format';

import { AppText } from './AppText';

interface OptionalTextProps {
  text: string | null;
  variant?: 'body' | 'bodyStrong';
}

/** A record's value, or "Not well documented" in a quieter style when it is null. */
export function OptionalText({ text, variant = 'body' }: OptionalTextProps) {
  return text === null ? (
    <AppText color="textMuted">{UNDOCUMENTED_TEXT}</AppText>
  ) : (
    <AppText variant={variant} color={variant === 'body' ? 'textBody' : 'textPrimary'}>
      {text}
    </AppText>
  );
}
