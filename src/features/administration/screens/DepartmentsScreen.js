import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  CardList,
  EmptyState,
  FloatingButton,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { DepartmentSheet } from '../components/DepartmentSheet';
import { useDeleteDepartment, useDepartments } from '../hooks/useAdministration';

function DepartmentCard({ department, onPress }) {
  const { t } = useTranslation('administration');
  const counts = [
    t('memberCount', { count: department.memberCount }),
    t('boardCount', { count: department.boardCount }),
  ];
  return (
    <RowGroup>
      <ListRow
        icon={Network}
        tone="sky"
        title={department.name}
        subtitle={counts.join(' · ')}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function DepartmentsScreen({ navigation }) {
  const { t } = useTranslation('administration');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const query = useDepartments();
  const deleteDepartment = useDeleteDepartment();
  const [selectedDepartment, setSelectedDepartment] = useState(null);
  const [formProps, setFormProps] = useState(null);
  const openCreateForm = () => setFormProps({});

  async function confirmAndDelete({ id, name, memberCount }) {
    if (memberCount > 0) {
      showToast(t('errors:department_in_use'), { isError: true });
      return;
    }
    const isConfirmed = await confirm({
      title: t('departments.deleteTitle', { name }),
      message: t('departments.deleteMessage'),
      confirmLabel: t('departments.delete'),
    });
    if (isConfirmed) {
      deleteDepartment.mutateAsync(id).then(() => showToast(t('departments.deleted')), showErrorToast);
    }
  }

  const listActions = (department) => [
    {
      icon: Users,
      label: t('departments.showPeople'),
      onPress: () => navigation.navigate('People', { departmentId: department.id }),
    },
    { icon: Pencil, label: t('rename'), disabled: !isOnline, onPress: () => setFormProps({ department }) },
    {
      icon: Trash2,
      label: t('delete'),
      isDestructive: true,
      disabled: !isOnline,
      onPress: () => confirmAndDelete(department),
    },
  ];

  return (
    <Screen
      title={t('departments.title')}
      floatingButton={
        query.data?.length > 0 && (
          <FloatingButton
            icon={Plus}
            label={t('departments.create')}
            disabled={!isOnline}
            onPress={openCreateForm}
          />
        )
      }
    >
      <QueryView query={query}>
        {(departments) => (
          <CardList
            data={departments}
            query={query}
            renderItem={({ item }) => (
              <DepartmentCard department={item} onPress={() => setSelectedDepartment(item)} />
            )}
            emptyState={
              <EmptyState
                icon={Network}
                title={t('departments.emptyTitle')}
                message={t('departments.emptyMessage')}
                actionLabel={t('departments.create')}
                onAction={openCreateForm}
              />
            }
          />
        )}
      </QueryView>
      {selectedDepartment && (
        <ActionSheet
          title={selectedDepartment.name}
          actions={listActions(selectedDepartment)}
          onClose={() => setSelectedDepartment(null)}
        />
      )}
      {formProps && <DepartmentSheet {...formProps} onClose={() => setFormProps(null)} />}
    </Screen>
  );
}
