import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  CardList,
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  QueryView,
  Screen,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useRole } from '../../../store';
import { useTemplates } from '../hooks/useTemplates';
import { convertTemplateToValues } from '../lib/taskValues';

function TemplateCard({ template, onUse, onEdit }) {
  const { t } = useTranslation('tasks');
  const { formatDuration } = useFormat();
  const facts = [
    template.estimateMin > 0 && formatDuration(template.estimateMin),
    template.checklist.length > 0 && t('checklist.itemCount', { count: template.checklist.length }),
  ];
  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', paddingVertical: 6 }}>
      <ListRow
        icon={LayoutTemplate}
        tone="violet"
        title={template.title}
        subtitle={facts.filter(Boolean).join(' · ')}
        trailing={onEdit ? null : undefined}
        onPress={onUse}
        style={{ flex: 1 }}
      />
      {onEdit && (
        <IconButton
          icon={Pencil}
          tone="grey"
          label={t('templates.editNamed', { title: template.title })}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}

/** Params: the optional `boardId` on which a task from a template is created. */
export function TemplatesScreen({ navigation, route }) {
  const { t } = useTranslation('tasks');
  const { isAdmin } = useRole();
  const query = useTemplates();
  const openTemplateForm = (templateId) => navigation.navigate('TaskTemplateForm', { templateId });
  const openTaskForm = (template) =>
    navigation.navigate('TaskForm', {
      boardId: route.params?.boardId,
      initialValues: convertTemplateToValues(template),
    });

  const emptyState = (
    <EmptyState
      icon={LayoutTemplate}
      title={t('templates.empty.title')}
      message={isAdmin ? t('templates.empty.admin') : t('templates.empty.member')}
      actionLabel={t('templates.new')}
      onAction={isAdmin ? openTemplateForm : undefined}
    />
  );
  const createButton = isAdmin && query.data?.length > 0 && (
    <FloatingButton icon={Plus} label={t('templates.new')} onPress={() => openTemplateForm()} />
  );

  return (
    <Screen title={t('templates.title')} floatingButton={createButton}>
      <QueryView query={query}>
        {(templates) => (
          <CardList
            data={templates}
            query={query}
            header={templates.length > 0 && <AppText color="muted">{t('templates.hint')}</AppText>}
            emptyState={emptyState}
            renderItem={({ item }) => (
              <TemplateCard
                template={item}
                onUse={() => openTaskForm(item)}
                onEdit={isAdmin ? () => openTemplateForm(item.id) : undefined}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
