import withMlKitModels from '../../../plugins/withMlKitModels';

test('declares the text model beside the barcode model, once after repeated runs', async () => {
  const { mods } = withMlKitModels({ name: 'Pipkin', slug: 'pipkin' });
  const application = { $: { 'android:name': '.MainApplication' } };
  const config = {
    modRequest: {},
    modResults: { manifest: { $: {}, application: [application] } },
  };

  await mods.android.manifest(config);
  await mods.android.manifest(config);

  expect(application['meta-data']).toEqual([
    {
      $: {
        'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
        'android:value': 'barcode_ui,ocr',
        'tools:replace': 'android:value',
      },
    },
  ]);
});
