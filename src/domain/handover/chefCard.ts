import { sortBySeverity } from '@/domain/children/childProfile';
import { getAllergyKind, type Allergy } from '@/schemas/allergy';

/** Most serious first. Each has its own sentence on the card. */
const CATEGORIES = ['seriousAllergy', 'allergy', 'coeliac', 'intolerance'] as const;

type ChefCardCategory = (typeof CATEGORIES)[number];

interface ChefCardGroup {
  category: ChefCardCategory;
  allergies: Allergy[];
}

function getCategory(allergy: Allergy): ChefCardCategory {
  const kind = getAllergyKind(allergy);
  if (allergy.severity === 'anaphylaxisRisk') {
    return 'seriousAllergy';
  }
  if (kind === 'coeliac' || kind === 'intolerance') {
    return kind;
  }
  return allergy.severity === 'severe' ? 'seriousAllergy' : 'allergy';
}

/** Beside a serious allergy every allergy counts as serious, so that no cook ranks them. */
export function groupForChefCard(allergies: Allergy[]): ChefCardGroup[] {
  const hasSeriousAllergy = allergies.map(getCategory).includes('seriousAllergy');
  const getGroupCategory = (allergy: Allergy): ChefCardCategory =>
    hasSeriousAllergy && getCategory(allergy) === 'allergy' ? 'seriousAllergy' : getCategory(allergy);

  return CATEGORIES.map(category => ({
    category,
    allergies: sortBySeverity(allergies).filter(allergy => getGroupCategory(allergy) === category),
  })).filter(group => group.allergies.length > 0);
}
