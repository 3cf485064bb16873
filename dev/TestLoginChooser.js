import { createRef, useImperativeHandle, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { BottomSheet } from '../components/common/BottomSheet';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { TextField } from '../components/form/TextField';

/** The accounts that server/dev/seed creates. */
const TEST_LOGINS = [
  { idToken: 'amina', roles: 'Member and donor', icon: 'wallet-outline' },
  { idToken: 'omar', roles: 'Donor', icon: 'heart-outline' },
  { idToken: 'noor', roles: 'Contractor', icon: 'construct-outline' },
  { idToken: 'yusuf', roles: 'Beneficiary', icon: 'school-outline' },
  { idToken: 'reviewer', roles: 'Reviewer', icon: 'shield-checkmark-outline' },
];

const chooserRef = createRef();

/** Stands in for Google's account chooser. The dev server accepts any string as an ID token. */
export function requestTestIdToken() {
  return new Promise((resolve) => chooserRef.current.setRequest({ resolve }));
}

export function TestLoginChooser() {
  const [request, setRequest] = useState(null);
  const form = useForm({ defaultValues: { login: '' } });
  useImperativeHandle(chooserRef, () => ({ setRequest }), []);

  function chooseLogin(idToken) {
    setRequest(null);
    request.resolve(idToken);
  }

  return (
    request && (
      <BottomSheet title="Choose a test login" onClose={() => chooseLogin(null)}>
        <RowGroup>
          {TEST_LOGINS.map(({ idToken, roles, icon }) => (
            <ListRow
              key={idToken}
              icon={icon}
              title={roles}
              caption={idToken}
              onPress={() => chooseLogin(idToken)}
            />
          ))}
        </RowGroup>
        <FormProvider {...form}>
          <TextField name="login" label="Another login" hint="A new name starts a new account." />
        </FormProvider>
        <Button
          label="Use this login"
          variant="secondary"
          onPress={form.handleSubmit(({ login }) => chooseLogin(login.trim()))}
        />
      </BottomSheet>
    )
  );
}
