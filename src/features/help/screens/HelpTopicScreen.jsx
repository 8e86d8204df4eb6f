import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button.jsx';
import { MascotMessage } from '../../../shared/components/MascotMessage.jsx';
import { Screen } from '../../../shared/components/Screen.jsx';
import { ScreenBody } from '../../../shared/components/ScreenBody.jsx';
import { ScreenHeader } from '../../../shared/components/ScreenHeader.jsx';
import { Typography } from '../../../shared/components/Typography.jsx';
import { ROUTES } from '../../../shared/lib/routes.js';
import { HelpSection } from '../components/HelpSection.jsx';
import { HELP_TOPICS } from '../lib/helpTopics.js';

export function HelpTopicScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { topicId } = route.params;
  const { pose, sections, hasSettingsLink } = HELP_TOPICS[topicId];
  return (
    <Screen>
      <ScreenHeader title={t(`help.topics.${topicId}.title`)} />
      <ScreenBody>
        <MascotMessage pose={pose} caption={t(`help.topics.${topicId}.subtitle`)}>
          <Typography weight="medium">{t(`help.topics.${topicId}.intro`)}</Typography>
        </MascotMessage>
        {Object.entries(sections).map(([name, icon]) => (
          <HelpSection key={name} name={name} icon={icon} />
        ))}
        {hasSettingsLink && (
          <Button
            label={t('help.openSettings')}
            onPress={() => navigation.navigate(ROUTES.settings)}
            className="mt-6"
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
