import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge.jsx';
import { Card } from '../../../shared/components/Card.jsx';
import { FieldError } from '../../../shared/components/FieldError.jsx';
import { Icon } from '../../../shared/components/Icon.jsx';
import { Touchable } from '../../../shared/components/Touchable.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { useRuntime } from '../../../shared/hooks/useRuntime.js';
import { joinClauses } from '../../../shared/i18n/formatters.js';
import { isolateLeftToRight } from '../../../shared/lib/text.js';
import { buildCallUrl, buildEmailUrl } from '../lib/contactUrls.js';
import { formatPhoneNumber } from '../lib/formatContactDetail.js';

const ACTIONS = {
  call: { icon: Phone, buildUrl: buildCallUrl, formatTarget: formatPhoneNumber },
  email: { icon: Mail, buildUrl: buildEmailUrl, formatTarget: isolateLeftToRight },
};

/** `kind` is `call` or `email`, and `target` the number or the address. */
export function ContactActionRow({ kind, target, onOpened }) {
  const { t } = useTranslation();
  const { linking } = useRuntime().services;
  const [hasFailed, setHasFailed] = useState(false);
  const { icon, buildUrl, formatTarget } = ACTIONS[kind];
  const title = t(`contacts.actions.${kind}`);
  const targetText = formatTarget(target, t);

  async function openTarget() {
    const hasOpened = await linking.openUrl(buildUrl(target));
    setHasFailed(!hasOpened);
    if (hasOpened) onOpened();
  }

  return (
    <>
      <Touchable
        label={joinClauses([title, targetText], t)}
        onPress={openTarget}
        className="flex-row items-center gap-3 py-2.5"
      >
        <Badge>
          <Icon glyph={icon} size="small" color="secondary" />
        </Badge>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Typography weight="medium">{title}</Typography>
          <Typography variant="label" color="foreground-muted" className="max-w-full">
            {targetText}
          </Typography>
        </View>
      </Touchable>
      {hasFailed && (
        <Card variant="primary" className="mb-3 px-4 py-3">
          <FieldError message={t(`contacts.failures.${kind}`)} />
          {/* As stored, so that the copied text holds no direction marks. */}
          <Typography selectable weight="medium">
            {target.replace(/\s/g, '')}
          </Typography>
          <Typography variant="caption" color="foreground-muted">
            {t('contacts.failures.copyHint')}
          </Typography>
        </Card>
      )}
    </>
  );
}
