import { extractWithProperties, HEADED_PAGE, MICRODATA_SCOPE, readPage } from './pageFixtures';

test.each([
  [4, { count: 4, itemName: null }],
  ['Serves 4-6 people', { count: 6, itemName: null }],
  [['24', '24 cookies'], { count: 24, itemName: 'cookies' }],
  ['plenty', null],
])('reads the yield %j', (recipeYield, expected) => {
  expect(extractWithProperties({ recipeYield })?.recipeYield).toEqual(expected);
});

test.each([
  [{ totalTime: 'PT1H30M' }, 90],
  [{ totalTime: 'P0Y0M1DT0H5M' }, 1445],
  [{ totalTime: '1 hour 5 mins' }, 65],
  [{ totalTime: 'PT0M', prepTime: 'PT600S', cookTime: 'PT20M' }, 30],
  [{ totalTime: '1 1/2 hours' }, 90],
  [{}, null],
])('reads the time %j', (properties, expected) => {
  expect(extractWithProperties(properties)?.totalMinutes).toBe(expected);
});

test.each([
  [
    'microdata',
    `${MICRODATA_SCOPE}<p itemprop="recipeYield">2</p><time itemprop="totalTime" datetime="PT10M"></time>
    <p itemprop="ingredients">3 eggs</p></div>`,
  ],
  ['visible labels', `<p><b>Serves:</b> 2</p><dt>Total time</dt><dd>10 mins</dd>${HEADED_PAGE}`],
])('reads the yield and time from %s', (_, html) => {
  expect(readPage(html)).toMatchObject({ recipeYield: { count: 2 }, totalMinutes: 10 });
});
