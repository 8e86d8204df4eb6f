import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { joinClauses } from '../i18n/formatters.js';
import { Row } from './Row.jsx';
import { Touchable } from './Touchable.jsx';

export function PressableRow({
  icon,
  title,
  value,
  trailingIcon = ChevronLeft,
  ...touchableProps
}) {
  const { t } = useTranslation();
  return (
    <Touchable label={joinClauses([title, value], t)} {...touchableProps}>
      <Row icon={icon} title={title} value={value} trailingIcon={trailingIcon} />
    </Touchable>
  );
}
