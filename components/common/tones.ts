export const TONES = {
  neutral: { classes: 'bg-neutralTint', color: 'textSecondary', icon: 'information-outline' },
  info: { classes: 'bg-infoTint', color: 'info', icon: 'information-outline' },
  success: { classes: 'bg-successTint', color: 'success', icon: 'check-circle-outline' },
  warning: { classes: 'bg-warningTint', color: 'warning', icon: 'alert-outline' },
  danger: { classes: 'bg-dangerTint', color: 'danger', icon: 'alert-circle-outline' },
} as const;

export type Tone = keyof typeof TONES;
