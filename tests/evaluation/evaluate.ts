import { scoreCorpus } from './scoreCorpus';
import { scoreProjectSet } from './scoreProjectSet';
import type { Metric } from './scoring';

const MAX_FAILURE_LENGTH = 220;

function formatMetric({ name, value, target }: Metric) {
  const formatPercentage = (ratio: number) => `${(ratio * 100).toFixed(1)}%`.padStart(6);
  const figure = `  ${name.padEnd(16)} ${formatPercentage(value)}`;
  if (target === undefined) {
    return figure;
  }
  return `${figure}  target: ${formatPercentage(target)}${value < target ? '  BELOW TARGET' : ''}`;
}

const [corpusDirectory] = process.argv.slice(2);
const scores = corpusDirectory
  ? scoreCorpus(corpusDirectory)
  : [...scoreProjectSet('development'), ...scoreProjectSet('held-out')];

for (const { setName, failures } of scores.filter(score => score.failures.length > 0)) {
  console.log(`\nFailing rows of ${setName}`);
  failures.forEach(failure => console.log(`  ${failure.slice(0, MAX_FAILURE_LENGTH)}`));
}
for (const { setName, rowCount, metrics } of scores) {
  console.log(`\n${setName} (${rowCount} rows)`);
  metrics.forEach(metric => console.log(formatMetric(metric)));
}
