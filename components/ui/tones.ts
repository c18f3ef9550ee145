/** Pairs of fill and text color for badges and notices. */
export const TONES = {
  neutral: { fillClass: "bg-surface", color: "muted" },
  primary: { fillClass: "bg-primary", color: "background" },
  success: { fillClass: "bg-success-fill", color: "success-text" },
  warning: { fillClass: "bg-warning-fill", color: "warning-text" },
  info: { fillClass: "bg-info-fill", color: "info-text" },
  danger: { fillClass: "bg-danger-fill", color: "danger-text" },
} as const;

export type Tone = keyof typeof TONES;
