import { scoreProjectSet } from '../../evaluation/scoreProjectSet';

const metrics = [...scoreProjectSet('development'), ...scoreProjectSet('held-out')].flatMap(score =>
  score.metrics.map(({ name, value, target }) => [score.setName, name, target, value])
);

// `npm run evaluate` prints the failing rows.
test.each(metrics)('%s: %s is at least %d', (_setName, _metricName, target, value) => {
  expect(value).toBeGreaterThanOrEqual(target);
});
