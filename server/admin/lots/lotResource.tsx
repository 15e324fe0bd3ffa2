import ParkingIcon from '@mui/icons-material/LocalParkingOutlined';
import { useRecordContext, type ResourceProps } from 'react-admin';
import { Route } from 'react-router-dom';

import type { Schemas } from '../api/client.ts';
import { CreatePage } from '../components/CreatePage.tsx';
import { DeleteRecordButton } from '../components/DeleteRecordButton.tsx';
import { EditPage } from '../components/EditPage.tsx';
import { ClosuresCard } from './closures/ClosuresCard.tsx';
import { LotImportPage } from './import/LotImportPage.tsx';
import { LotForm } from './LotForm.tsx';
import { LotList } from './LotList.tsx';

type Lot = Schemas['AdminLot'];

const PARENT = { label: 'Lots', path: '/lots' };

function LotCreate() {
  return (
    <CreatePage title="Add a lot" parent={PARENT}>
      <LotForm />
    </CreatePage>
  );
}

function DeleteLotButton() {
  const lot = useRecordContext<Lot>();
  if (!lot || lot.active) {
    return null;
  }
  return (
    <DeleteRecordButton recordName="lot">
      It is already hidden from riders. Its details and closures are erased and cannot be restored.
    </DeleteRecordButton>
  );
}

function LotEdit() {
  return (
    <EditPage<Lot> getTitle={(lot) => lot.name} parent={PARENT}>
      <LotForm secondaryActions={<DeleteLotButton />} />
      <ClosuresCard />
    </EditPage>
  );
}

export const lotResource: ResourceProps = {
  name: 'lots',
  options: { label: 'Lots' },
  icon: ParkingIcon,
  list: LotList,
  create: LotCreate,
  edit: LotEdit,
  children: <Route path="import" element={<LotImportPage />} />,
};
