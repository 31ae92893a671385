import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '@/domain/dates/calendarDate';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildAppointment } from '../../../dev/fixtures/clinic';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { defineScenes } from '../support/scenes';

const NOW = new Date();
const PLAN = { id: 'plan', childId: 'maximiliana' };

defineScenes('home', [
  { name: 'filled', expectedText: 'Salmon for Ada', isFilled: true },
  {
    name: 'empty',
    dataSet: { changes: [buildChild('Ada')] },
    expectedText: 'No allergies added yet',
  },
  {
    name: 'sibling-without-allergies',
    dataSet: { changes: [buildChild('Ada'), buildChild('Theo'), buildAllergy('theo', 'egg')] },
    expectedText: 'No allergies added yet',
    isFilled: true,
  },
  {
    name: 'setup',
    dataSet: { changes: [buildChild('Ada'), buildAllergy('ada', 'egg')] },
    expectedText: 'Finish setting up',
    isFilled: true,
  },
  {
    name: 'antihistamine',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'egg'),
        buildRecipe('ada', 'Carrot soup'),
        buildMedicine('ada', { name: 'Cetirizine syrup', kind: 'antihistamine' }),
      ],
    },
    expectedText: 'Log Ada’s Cetirizine syrup',
    isFilled: true,
  },
  {
    name: 'today',
    dataSet: {
      changes: [
        buildChild('Ada'),
        buildAllergy('ada', 'egg'),
        buildChild('Maximiliana'),
        buildOitPlan(PLAN, { doseTimes: ['17:30'], restHours: 2 }),
        buildOitDose(PLAN, NOW.toISOString(), { givenBy: 'Dad' }),
        buildMedicine('ada', {
          name: 'Cetirizine syrup',
          kind: 'antihistamine',
          dailyTimes: ['08:00', '20:00'],
        }),
        buildAppointment('ada', toCalendarDate(addDays(NOW, 3)), {
          time: '10:15',
          clinic: 'Children’s allergy clinic',
        }),
      ],
    },
    expectedText: /^Maximiliana rests until/,
    isFilled: true,
  },
  { name: 'large-family', dataSet: 'largeFamily', expectedText: 'Cook again', isFilled: true },
]);
