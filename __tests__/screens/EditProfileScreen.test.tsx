import { screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '../../test/fixtures/me';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/render';
import { createErrorReply, NETWORK_FAILURE, server } from '../../test/server';

async function openEditProfile(member = buildMe()) {
  const { user, services } = await renderScreen('Tabs', { screen: 'Me' }, { member });
  const fillField = (label: string, text: string) => user.paste(screen.getByLabelText(label), text);
  await pressButton('Edit profile');
  return { services, fillField };
}

describe('saving', () => {
  test('Save sends the normalized fields and returns to the previous screen', async () => {
    server.on('PATCH /me', buildMe({ company: 'North Wind' }));
    const { fillField } = await openEditProfile();

    await fillField('Company', '  North   Wind ');
    await pressButton('Save');

    expect(await screen.findByText('Founder · North Wind')).toBeVisible();
    expect(server.getBodies('PATCH /me')).toMatchObject([{ company: 'North Wind' }]);
  });

  test('a failed save keeps the typed text', async () => {
    server.on('PATCH /me', NETWORK_FAILURE);
    const { fillField } = await openEditProfile();

    await fillField('Company', 'Northwind');
    await pressButton('Save');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Northwind');
  });

  test('a field that the server refuses carries the error', async () => {
    server.on(
      'PATCH /me',
      createErrorReply(422, 'invalid_input', { fields: { interests: 'invalid' } }),
    );
    await openEditProfile();

    await pressButton('Save');

    expect(await screen.findByHintText(/can't be saved as it is/)).toBe(
      screen.getByLabelText('Interests'),
    );
  });
});

describe('leaving', () => {
  test('Keep editing retains unsaved text', async () => {
    const { fillField } = await openEditProfile();
    await fillField('Company', 'Northwind');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Northwind');
  });

  test('Discard changes closes the screen', async () => {
    const { fillField } = await openEditProfile();
    await fillField('Company', 'Northwind');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Company')).toBeNull();
  });

  test('an unchanged form closes without a question', async () => {
    await openEditProfile();

    await pressButton('Back');

    expect(screen.queryByLabelText('Company')).toBeNull();
  });
});

describe('interests', () => {
  test('picked, removed and still-typed interests are all saved', async () => {
    server.on('PATCH /me', buildMe());
    const { fillField } = await openEditProfile();

    await pressButton('Remove Agents');
    await pressButton('Add RAG');
    await fillField('Interests', 'C++');
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(server.getBodies('PATCH /me')).toMatchObject([{ interests: ['Evals', 'RAG', 'C++'] }]);
  });

  test('an interest that differs only in case is not added again', async () => {
    const { fillField } = await openEditProfile();

    await fillField('Interests', 'EVALS');
    await pressButton('Add EVALS');

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(2);
  });
});

describe('photo', () => {
  test('a picked photo is uploaded as a React Native file part', async () => {
    server.on('PUT /me/photo', buildMe({ photoUrl: '/profile-photos/key' }));
    const { services } = await openEditProfile();
    services.imagePicker.pickImages.mockResolvedValue([{ uri: 'file:///picked.jpg' }]);

    await pressButton('Add a photo');

    await screen.findByRole('button', { name: 'Change photo' });
    expect(server.getBodies('PUT /me/photo')).toEqual([
      { file: { uri: 'file:///picked.jpg', name: 'photo.jpg', type: 'image/jpeg' } },
    ]);
  });

  test('an upload deletes the picked and the converted file', async () => {
    const pickedImage = { uri: 'file:///picked.heic' };
    const convertedFile = { uri: 'file:///converted.jpg', name: 'photo.jpg', type: 'image/jpeg' };
    server.on('PUT /me/photo', buildMe({ photoUrl: '/profile-photos/key' }));
    const { imagePicker } = (await openEditProfile()).services;
    imagePicker.pickImages.mockResolvedValue([pickedImage]);
    imagePicker.prepareUpload.mockResolvedValue(convertedFile);

    await pressButton('Add a photo');

    await waitFor(() =>
      expect(imagePicker.deleteFile.mock.calls).toEqual([[pickedImage], [convertedFile]]),
    );
  });

  test('changing the photo keeps unsaved text', async () => {
    server.on('DELETE /me/photo', buildMe({ role: 'CTO' }));
    const { fillField } = await openEditProfile(buildMe({ photoUrl: '/profile-photos/key' }));
    await fillField('Company', 'Northwind');

    await pressButton('Change photo');
    await pressButton('Remove photo');

    await screen.findByRole('button', { name: 'Add a photo' });
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Northwind');
  });

  test('an undecodable image is reported', async () => {
    const { services } = await openEditProfile();
    services.imagePicker.pickImages.mockResolvedValue([{ uri: 'file:///picked.jpg' }]);
    services.imagePicker.prepareUpload.mockRejectedValue(new Error('decode failed'));

    await pressButton('Add a photo');

    expect(await screen.findByText("Couldn't use that photo. Try another one.")).toBeOnTheScreen();
  });
});
