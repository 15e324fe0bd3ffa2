import InfoIcon from '@mui/icons-material/InfoOutlined';
import { TextInput, type ResourceProps } from 'react-admin';

import { CountedTextInput } from '../components/CountedTextInput.tsx';
import { EditPage } from '../components/EditPage.tsx';
import { RecordForm } from '../components/RecordForm.tsx';

function ProgramEdit() {
  return (
    <EditPage
      id="details"
      redirect="/"
      getTitle={() => 'Program details'}
      description="Riders see these on the app’s About screen."
      maxWidth={720}
    >
      <RecordForm>
        <CountedTextInput source="name" label="Program name" limit={100} />
        <CountedTextInput source="description" limit={2000} multiline minRows={4} />
        <TextInput source="phone" type="tel" helperText="Optional" />
        <TextInput source="email" type="email" helperText="Optional" />
        <TextInput source="website" type="url" helperText="Optional" />
      </RecordForm>
    </EditPage>
  );
}

export const programResource: ResourceProps = {
  name: 'program',
  options: { label: 'Program details' },
  icon: InfoIcon,
  list: ProgramEdit,
};
