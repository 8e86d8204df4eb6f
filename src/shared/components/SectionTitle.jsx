import { Typography } from './Typography.jsx';

export function SectionTitle({ children }) {
  return (
    <Typography
      role="heading"
      variant="caption"
      weight="bold"
      color="foreground-muted"
      className="px-1 pb-2 pt-4"
    >
      {children}
    </Typography>
  );
}
