import AddIcon from '@mui/icons-material/Add';
import {Button} from '@mui/material';
import {useState} from 'react';
import {required, TextInput} from 'react-admin';
import {apiClient} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';
import {useSession} from '../../api/sessionStore';
import {formatPhone} from '../../format';
import {FormDialog} from '../forms/FormDialog';
import {ActionButton} from '../lists/ActionButton';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';

const Column = ListColumn<Schemas['StaffMember']>;

export function MemberList() {
  const ownId = useSession()?.user.id;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListPage
        title="Staff"
        description="Editors can use every page of this console."
        emptyMessage="Add an editor by mobile number."
        sort={{field: 'displayName', order: 'ASC'}}
        actions={
          <Button
            variant="contained"
            color="secondary"
            startIcon={<AddIcon />}
            onClick={() => setIsAdding(true)}>
            Add editor
          </Button>
        }>
        <Column
          source="displayName"
          label="Name"
          render={member => member.displayName || 'No name yet'}
        />
        <Column
          source="phone"
          label="Mobile number"
          render={member => formatPhone(member.phone)}
        />
        <Column
          align="right"
          render={({id, phone}) =>
            id === ownId ? (
              'You'
            ) : (
              <ActionButton
                label="Remove"
                successMessage="The editor is removed."
                sendAction={() =>
                  apiClient.DELETE('/staff/members/{id}', {
                    params: {path: {id}},
                  })
                }
                confirmation={{
                  title: `Remove ${formatPhone(phone)}?`,
                  message:
                    'They lose access to the console at once, and keep their account in the app.',
                }}
              />
            )
          }
        />
      </ListPage>
      {isAdding && (
        <FormDialog
          title="Add an editor"
          description="They sign in with a code sent to this number."
          submitLabel="Add editor"
          successMessage="The editor is added."
          sendValues={({phone}) =>
            apiClient.POST('/staff/members', {body: {phone}})
          }
          onClose={() => setIsAdding(false)}>
          <TextInput
            source="phone"
            label="Mobile number"
            type="tel"
            autoFocus
            validate={required()}
          />
        </FormDialog>
      )}
    </>
  );
}
