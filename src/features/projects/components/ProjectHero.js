import { useTranslation } from 'react-i18next';

import { AppText, Hero, Pill, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** The server sends the rate and the unbilled time to Admins only. */
export function ProjectHero({ project }) {
  const { t } = useTranslation('projects');
  const { formatDuration, formatMoney } = useFormat();
  const details =
    project.hourlyRate === undefined
      ? [`${t('tasksDone')}: ${t('partOfTotal', { part: project.doneTaskCount, total: project.taskCount })}`]
      : [
          t('ratePerHour', { rate: formatMoney(project.hourlyRate, project.currency) }),
          project.unbilledMinutes > 0 && t('unbilled', { duration: formatDuration(project.unbilledMinutes) }),
        ];

  return (
    <Hero>
      <Row>
        <AppText variant="label" color="onFill" numberOfLines={2} style={{ flex: 1 }}>
          {[t('totalLogged'), project.clientName].filter(Boolean).join(' · ')}
        </AppText>
        <Pill tone={project.status === 'active' ? 'green' : 'grey'} label={t(`status.${project.status}`)} />
      </Row>
      <AppText variant="hero" color="onFill" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatDuration(project.loggedMinutes)}
      </AppText>
      <Row wrap style={{ columnGap: 16, rowGap: 0 }}>
        {details.filter(Boolean).map((text) => (
          <AppText key={text} color="onFill">
            {text}
          </AppText>
        ))}
      </Row>
    </Hero>
  );
}
