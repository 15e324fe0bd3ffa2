import PeopleIcon from '@mui/icons-material/PeopleOutlined';
import { Button, Card, Typography } from '@mui/material';
import {
  BooleanInput,
  DataTable,
  email,
  Form,
  PasswordInput,
  RadioButtonGroupInput,
  required,
  TextInput,
  useGetRecordId,
  type ResourceProps,
} from 'react-admin';
import type { FieldValues } from 'react-hook-form';

import { api, type Schemas } from '../api/client.ts';
import { ListPage } from '../components/ListPage.tsx';
import { CreatePage, EditPage, RecordForm } from '../components/RecordForm.tsx';
import { StatusChip } from '../components/StatusChip.tsx';
import { useAction } from '../components/useAction.ts';
import { NEW_PASSWORD_PROPS } from './passwordRules.ts';

type StaffMember = Schemas['StaffMember'];

const PARENT = { label: 'Staff', path: '/staff' };
const ROLE_NAMES = { administrator: 'Administrator', editor: 'Editor' };
const ROLE_CHOICES = [
  { id: 'editor', name: 'Editor: manages everything that riders see' },
  { id: 'administrator', name: 'Administrator: also manages staff' },
];

function StaffList() {
  return (
    <ListPage
      title="Staff"
      description="The people who can sign in to this tool."
      sort={{ field: 'name', order: 'ASC' }}
      createLabel="Add staff member"
      empty={{ title: 'No staff yet', hint: 'Add a colleague so that they can sign in.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col source="name" />
        <DataTable.Col source="email" />
        <DataTable.Col<StaffMember> source="role" render={({ role }) => ROLE_NAMES[role]} />
        <DataTable.Col<StaffMember>
          label="Status"
          render={({ isDisabled }) => (
            <StatusChip
              label={isDisabled ? 'Disabled' : 'Active'}
              tone={isDisabled ? 'neutral' : 'success'}
            />
          )}
        />
      </DataTable>
    </ListPage>
  );
}

function StaffCreate() {
  return (
    <CreatePage
      title="Add staff member"
      description="Give them the password yourself. They can change it after signing in."
      parent={PARENT}
      maxWidth={640}
    >
      <RecordForm defaultValues={{ role: 'editor' }}>
        <TextInput source="name" validate={required()} />
        <TextInput
          source="email"
          type="email"
          autoComplete="off"
          validate={[required(), email()]}
        />
        <PasswordInput source="password" label="First password" {...NEW_PASSWORD_PROPS} />
        <RadioButtonGroupInput source="role" choices={ROLE_CHOICES} row={false} />
      </RecordForm>
    </CreatePage>
  );
}

function PasswordReset() {
  const id = String(useGetRecordId());
  const reset = useAction(
    (password: string) =>
      api.POST('/admin/api/staff/{id}/password', { params: { path: { id } }, body: { password } }),
    'Password reset',
  );

  return (
    <Card sx={{ mt: 3, p: 3 }}>
      <Typography variant="h2">Reset password</Typography>
      <Typography color="textSecondary" sx={{ mb: 1 }}>
        This signs them out everywhere. Give them the new password yourself.
      </Typography>
      <Form record={{}} onSubmit={({ password }: FieldValues) => reset.mutate(password)} noValidate>
        <PasswordInput source="password" label="New password" {...NEW_PASSWORD_PROPS} />
        <Button type="submit" variant="outlined" loading={reset.isPending} sx={{ mt: 1 }}>
          Reset password
        </Button>
      </Form>
    </Card>
  );
}

function StaffEdit() {
  return (
    <EditPage<StaffMember> getTitle={(member) => member.name} parent={PARENT} maxWidth={640}>
      <RecordForm>
        <TextInput source="name" validate={required()} />
        <TextInput source="email" readOnly />
        <RadioButtonGroupInput source="role" choices={ROLE_CHOICES} row={false} />
        <BooleanInput
          source="isDisabled"
          label="Disabled"
          helperText="A disabled member cannot sign in."
        />
      </RecordForm>
      <PasswordReset />
    </EditPage>
  );
}

export const staffResource: ResourceProps = {
  name: 'staff',
  options: { label: 'Staff' },
  icon: PeopleIcon,
  list: StaffList,
  create: StaffCreate,
  edit: StaffEdit,
};
