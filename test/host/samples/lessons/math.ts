import * as pictures from '../pictures';
import type { Course } from '../textbook';

export const math: Course = {
  early: [
    {
      title: 'Counting to ten',
      picture: pictures.apples,
      paragraphs: [
        'Point to each apple and say its number. The last number you say tells how many there are.',
        'Five apples are red. Five are green. Five and five make ten!',
      ],
      words: { count: 'say the numbers in order', add: 'put two groups together' },
      questions: [
        'How many red apples can you see?',
        'Which number comes after seven?',
        'You have 4 apples and pick 2 more. How many now?',
      ],
      activity: 'Draw ten things you like. Count them with a friend.',
    },
    {
      title: 'Shapes around us',
      picture: pictures.shapes,
      paragraphs: [
        'A circle is round. A triangle has three sides. A square has four sides, all the same length.',
        'Look at the house. Which shapes can you find?',
      ],
      words: { side: 'a straight edge of a shape', corner: 'the place where two sides meet' },
      questions: [
        'What shape is the roof?',
        'How many corners does a square have?',
        'Name something round in your classroom.',
      ],
      activity: 'Draw a boat using only triangles, squares and circles.',
    },
    {
      title: 'Telling the time',
      picture: pictures.clock,
      paragraphs: [
        'A clock has two hands. The short hand shows the hour. The long hand shows the minutes.',
        'When the long hand points to 12, we say o’clock.',
      ],
      words: { hour: 'sixty minutes', hand: 'a pointer on a clock' },
      questions: [
        'What time does the red clock show?',
        'Where is the short hand at six o’clock?',
        'What time do you wake up?',
      ],
      activity: 'Draw a clock that shows your bedtime.',
    },
  ],
  primary: [
    {
      title: 'Area and perimeter',
      picture: pictures.area,
      paragraphs: [
        'Area tells us how much surface a shape covers. This garden has 4 rows of 6 squares, and each square is one square metre. Its area is 6 × 4 = 24 square metres.',
        'Perimeter is the distance all the way around. A fence for the garden must be 6 + 4 + 6 + 4 = 20 metres long. Two shapes can have the same area and different perimeters.',
      ],
      words: { area: 'the amount of surface inside a shape', perimeter: 'the distance around a shape' },
      questions: [
        'A rug is 3 m long and 2 m wide. What is its area?',
        'A square has a perimeter of 28 cm. How long is each side?',
        'Which needs more fence: a 12 m by 2 m garden, or an 8 m by 3 m garden?',
      ],
      activity:
        'Draw every rectangle you can with an area of 18 squares. Which one has the shortest perimeter?',
    },
    {
      title: 'Reading bar charts',
      picture: pictures.bars,
      paragraphs: [
        'Six reading teams counted the books they finished in a month. A bar chart shows their data at a glance: the taller the bar, the more books the team read.',
        'Every bar starts at zero and has the same width, so the comparison is fair. To find the range, take the smallest value from the largest. Here it is 9 − 2 = 7 books.',
      ],
      words: { data: 'facts or numbers that we collect', range: 'the largest value minus the smallest' },
      questions: [
        'How many books did the six teams read altogether?',
        'How many more books did the green team read than the blue team?',
        'Why should every bar start at zero?',
      ],
      activity:
        'Ask ten classmates how they travel to school. Show their answers in a bar chart with a title.',
    },
    {
      title: 'Equivalent fractions',
      picture: pictures.fractions,
      paragraphs: [
        'A fraction names equal parts of a whole. Cut a loaf in two and take one piece, or cut it in four and take two: you have the same amount of bread. We say that 1/2 and 2/4 are equivalent fractions.',
        'To find an equivalent fraction, multiply or divide the numerator and the denominator by the same number.',
      ],
      words: { numerator: 'how many parts we take', denominator: 'how many equal parts make the whole' },
      questions: [
        'Write two fractions that are equivalent to 2/3.',
        'Write 6/8 in its simplest form.',
        'Mona ate 3/6 of a melon and Sami ate 4/8 of one the same size. Who ate more?',
      ],
      activity: 'Draw three strips, each 12 squares long. Shade 1/3, 2/6 and 4/12. What do you notice?',
    },
  ],
  middle: [
    {
      title: 'The theorem of Pythagoras',
      picture: pictures.pythagoras,
      paragraphs: [
        'Build a square on each side of a right triangle. The two smaller squares together cover exactly the same area as the largest. If the legs are a and b and the hypotenuse is c, then a² + b² = c².',
        'The rule also works backwards. Builders measure 3, 4 and 5 units along a rope to mark a square corner, because 9 + 16 = 25.',
      ],
      words: { hypotenuse: 'the side opposite the right angle', theorem: 'a statement that has been proved' },
      questions: [
        'The legs of a right triangle are 5 cm and 12 cm. Find the hypotenuse.',
        'A 10 m ladder stands 6 m from a wall. How high does it reach?',
        'Do sides of 7, 8 and 11 make a right triangle? Explain.',
      ],
      activity: 'Draw three different right triangles. Measure their sides and test the theorem on each.',
    },
    {
      title: 'Solving equations',
      picture: pictures.balance,
      paragraphs: [
        'An equation is like a balance: its two sides have the same value. The scale below shows x + 3 = 8. Take three weights from each side and it stays level, leaving x = 5.',
        'Whatever you do to one side, do to the other. Undo each operation with its inverse, then check your answer in the original equation.',
      ],
      words: { variable: 'a letter that stands for a number', inverse: 'an operation that undoes another' },
      questions: [
        'Solve 2x + 7 = 19.',
        'Solve 5x − 4 = 3x + 10.',
        'Three notebooks and a pen cost 17 coins. The pen costs 2. What does a notebook cost?',
      ],
      activity: 'Draw a balance for 3x + 2 = x + 10. Redraw it after each step until x stands alone.',
    },
    {
      title: 'The slope of a line',
      picture: pictures.slope,
      paragraphs: [
        'Slope measures how steep a line is. Choose two points on it and divide the rise by the run. The line below rises 3 units over a run of 6, so its slope is 1/2.',
        'In the equation y = mx + b, the slope is m and the intercept is b. A line with a negative slope falls from left to right, and parallel lines share the same slope.',
      ],
      words: { slope: 'the change in y for each unit of x', intercept: 'where a line crosses an axis' },
      questions: [
        'Find the slope of the line through (1, 2) and (4, 11).',
        'Where does y = 3x − 5 cross the y-axis?',
        'A taxi charges 4 coins plus 2 for each kilometre. Write an equation for the fare.',
      ],
      activity: 'On one pair of axes, draw y = x, y = 2x and y = 2x + 3. Describe what changes.',
    },
  ],
  secondary: [
    {
      title: 'Describing distributions',
      picture: pictures.bars,
      paragraphs: [
        'A histogram groups measurements into intervals and shows how many fall in each. Many natural quantities, such as height, pile up around a central value and thin out on both sides.',
        'The mean locates the centre and the standard deviation describes the spread. A single extreme value can pull the mean a long way, so for skewed data the median is often the more honest summary.',
      ],
      words: { median: 'the middle value of ordered data', outlier: 'a value far from all the others' },
      questions: [
        'Find the mean and the median of 3, 4, 4, 5 and 24.',
        'Two classes have the same mean mark. How might their results still differ?',
        'What happens to the standard deviation when 10 is added to every value?',
      ],
      activity:
        'Measure the hand spans of twenty people. Draw a histogram, and mark the mean and the median on it.',
    },
    {
      title: 'Quadratic functions',
      picture: pictures.parabola,
      paragraphs: [
        'A quadratic function has the form y = ax² + bx + c, where a is not zero. Its graph is a parabola, which opens upwards when a is positive and downwards when a is negative. The vertex lies on the axis of symmetry, midway between any roots.',
        'The discriminant, b² − 4ac, tells us how many real roots to expect: two if it is positive, one if it is zero, and none if it is negative.',
      ],
      words: { vertex: 'the turning point of a parabola', root: 'a value of x for which y is zero' },
      questions: [
        'Solve x² − 5x + 6 = 0 by factorising.',
        'Find the vertex of y = x² − 4x + 1.',
        'For which values of k does x² + kx + 9 = 0 have exactly one root?',
      ],
      activity:
        'A farmer has 40 m of fence for a rectangular pen. Graph its area against its width, and find the largest pen.',
    },
    {
      title: 'The sine function',
      picture: pictures.sine,
      paragraphs: [
        'Imagine a point moving around a circle of radius 1. Its height above the centre is the sine of the angle it has turned through. Plotting that height against the angle unrolls the circle into a wave that repeats every 360°.',
        'In y = a sin bx, the number a sets the amplitude and b sets the period. Tides, musical notes and alternating current can all be modelled in this way.',
      ],
      words: {
        amplitude: 'the height of a wave above its midline',
        period: 'the length of one complete cycle',
      },
      questions: [
        'State the amplitude and the period of y = 3 sin 2x.',
        'Solve sin x = 0.5 for angles between 0° and 360°.',
        'Use the circle to explain why sin x is never greater than 1.',
      ],
      activity:
        'A wheel of radius 10 m turns once a minute. Sketch the height of one seat over three minutes.',
    },
  ],
};
