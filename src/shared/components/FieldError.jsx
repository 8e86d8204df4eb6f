import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { IconLabel } from './IconLabel.jsx';

export function FieldError({ message, className }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <IconLabel icon={CircleAlert} variant="label" color="primary" className={className}>
      {message}
    </IconLabel>
  );
}
