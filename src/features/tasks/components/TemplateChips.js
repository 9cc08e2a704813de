import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar, FieldFrame, useConfirm } from '../../../components';
import { pickChangedFields } from '../../../lib/pickChangedFields';
import { useTemplates } from '../hooks/useTemplates';
import { convertTemplateToValues, EMPTY_TEMPLATE } from '../lib/taskValues';

/** Fills the task form from a template. Renders nothing if the workspace has none. */
export function TemplateChips({ form }) {
  const { t } = useTranslation('tasks');
  const confirm = useConfirm();
  const { data: templates = [] } = useTemplates();
  const [appliedTemplate, setAppliedTemplate] = useState(null);

  function hasOwnValues() {
    const untouchedValues = convertTemplateToValues(appliedTemplate ?? EMPTY_TEMPLATE);
    return Object.keys(pickChangedFields(untouchedValues, form.getValues())).length > 0;
  }

  async function applyTemplate(templateId) {
    const template = templates.find(({ id }) => id === templateId);
    const prompt = {
      title: t('templates.replacePrompt'),
      confirmLabel: t('templates.use'),
      isDestructive: false,
    };
    if (!hasOwnValues() || (await confirm(prompt))) {
      form.reset({ ...form.getValues(), ...convertTemplateToValues(template) }, { keepDefaultValues: true });
      setAppliedTemplate(template);
    }
  }

  return (
    templates.length > 0 && (
      <FieldFrame label={t('templates.startFrom')} style={{ gap: 2 }}>
        <ChipBar
          isOnSurface
          options={templates.map(({ id, title }) => ({ value: id, label: title }))}
          value={appliedTemplate?.id}
          onChange={applyTemplate}
        />
      </FieldFrame>
    )
  );
}
