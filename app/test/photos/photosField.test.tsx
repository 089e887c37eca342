import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Image as ImageCompressor } from 'react-native-compressor';
import { launchCamera } from 'react-native-image-picker';

import { PhotosField } from '../../src/components/photos/PhotosField';
import { setSession } from '../../src/services/session';
import { network, press, screen, useServer } from '../support/app';
import { PHOTO, willPick } from '../support/photos';

const server = useServer({ cars: 0 });

/** Shows the field to an account, and gives what a form around it would know. */
async function showField(account, props = {}) {
  const form = { photos: [], pending: false };
  const onPendingChange = pending => Object.assign(form, { pending });

  function Form() {
    const [photos, setPhotos] = useState([]);
    const onChange = next => {
      Object.assign(form, { photos: next });
      setPhotos(next);
    };
    return (
      <PhotosField
        label="Photos"
        max={3}
        value={photos}
        {...{ onChange, onPendingChange }}
        {...props}
      />
    );
  }

  await setSession(account.session);
  render(
    <QueryClientProvider
      client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}
    >
      <Form />
    </QueryClientProvider>,
  );
  return form;
}

describe('the photos field', () => {
  it('stores private photos, shows them with the token in a header, and removes one', async () => {
    const user = await server.newUser();
    const form = await showField(user);
    willPick(PHOTO, PHOTO);
    await press('Choose photos');
    await screen.findByLabelText('Photo 2');

    const [first, second] = form.photos;
    expect(network.requestsTo(`GET ${second}`)[0].headers.authorization).toBe(
      `Bearer ${user.session.accessToken}`,
    );
    await expect(server.guest.get(first)).rejects.toThrow(/40[14]/);

    await press('Remove photo 1');
    expect(form).toEqual({ photos: [second], pending: false });
  });

  it('lets staff store a photo that guests can see', async () => {
    const form = await showField(await server.newStaff(), { visibility: 'public' });
    willPick(PHOTO);
    await press('Choose photos');
    await screen.findByLabelText('Photo 1');

    expect((await server.guest.get(form.photos[0])).length).toBeGreaterThan(100);
  });

  it('keeps a photo that failed to upload, and holds the form until a retry stores it', async () => {
    const form = await showField(await server.newUser());
    network.timeOutNext('POST /photos');
    willPick(PHOTO);
    await press('Choose photos');
    await screen.findByText(/took too long/);
    expect(form).toEqual({ photos: [], pending: true });

    await press('Upload again');
    await waitFor(() => expect(form).toEqual({ photos: [expect.any(String)], pending: false }));
  });

  it('says that a file is no photo, offers no retry, and still stores the others', async () => {
    const form = await showField(await server.newUser());
    willPick(Buffer.from('a shopping list'), PHOTO);
    await press('Choose photos');
    await screen.findByLabelText('Photo 1');

    expect(screen.getByText(/not a photo/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upload again' })).toBeNull();
    await press('Do not upload this photo');
    await waitFor(() => expect(form).toEqual({ photos: [expect.any(String)], pending: false }));
  });

  it('takes only as many as fit, and says so', async () => {
    await showField(await server.newUser(), { max: 2 });
    willPick(PHOTO, PHOTO, PHOTO);
    await press('Choose photos');
    await screen.findByLabelText('Photo 2');

    expect(screen.getByText(/no room for all/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose photos' })).toBeNull();
    expect(network.requestsTo('POST /photos')).toHaveLength(2);
  });

  it('uploads the original when it cannot be shrunk', async () => {
    await showField(await server.newUser());
    ImageCompressor.compress.mockRejectedValueOnce(new Error('Out of memory'));
    willPick(PHOTO);
    await press('Choose photos');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('says where to allow the camera, and forgets that on the next try', async () => {
    await showField(await server.newUser());
    launchCamera.mockResolvedValueOnce({ errorCode: 'permission' });
    await press('Take a photo');
    await screen.findByText(/phone’s settings/);

    await press('Choose photos');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });
});
