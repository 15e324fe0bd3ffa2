import PeopleIcon from '@mui/icons-material/PeopleOutlined';
import {
  BooleanInput,
  DataTable,
  email,
  PasswordInput,
  RadioButtonGroupInput,
  required,
  TextInput,
  type ResourceProps,
} from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { CreatePage } from '../components/CreatePage.tsx';
import { EditPage } from '../components/EditPage.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { RecordForm } from '../components/RecordForm.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { StatusChip } from '../components/StatusChip.tsx';
import { PasswordResetCard } from './PasswordResetCard.tsx';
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
      description="The people who can sign in to this tool. Select one to change their role or password."
      sort={{ field: 'name', order: 'ASC' }}
      createLabel="Add a staff member"
      empty={{ title: 'No staff yet', hint: 'Add a colleague so that they can sign in.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<StaffMember>
          source="name"
          render={({ id, name }) => (
            <strong>
              <RecordLink path={id}>{name}</RecordLink>
            </strong>
          )}
        />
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
      title="Add a staff member"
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
      <PasswordResetCard />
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
