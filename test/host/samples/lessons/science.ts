import * as pictures from '../pictures';
import type { Course } from '../textbook';

export const science: Course = {
  early: [
    {
      title: 'How plants grow',
      picture: pictures.garden,
      paragraphs: [
        'A plant starts as a tiny seed. Its roots grow down. Its stem grows up.',
        'Plants need water, air and light. Then they can make leaves and flowers.',
      ],
      words: { seed: 'the start of a new plant', root: 'the part that drinks from the soil' },
      questions: [
        'What does a plant need to grow?',
        'Which part is under the ground?',
        'How many flowers can you see?',
      ],
      activity: 'Put a bean on wet cotton. Draw it after one week.',
    },
    {
      title: 'Sun and rain',
      picture: pictures.weather,
      paragraphs: [
        'The sun warms the land. Clouds bring the rain. Wind moves the trees.',
        'When the sun shines through the rain, look for a rainbow!',
      ],
      words: { cloud: 'tiny drops of water in the sky', wind: 'air that is moving' },
      questions: [
        'What is the weather like today?',
        'What do you wear when it is cold?',
        'Name three colours of the rainbow.',
      ],
      activity: 'Look at the sky each morning. Draw what you see.',
    },
    {
      title: 'Life in the sea',
      picture: pictures.reef,
      paragraphs: [
        'Fish live in water. They swim with their fins and breathe with their gills.',
        'Small fish hide in the seaweed. We keep the sea clean for them.',
      ],
      words: { fin: 'a part that helps a fish swim', gills: 'the parts a fish breathes with' },
      questions: ['How does a fish move?', 'Where do small fish hide?', 'Name another animal of the sea.'],
      activity: 'Draw your own fish. Give it fins, a tail and a home.',
    },
  ],
  primary: [
    {
      title: 'Forces and motion',
      picture: pictures.cart,
      paragraphs: [
        'A force is a push or a pull. Forces can make things start moving, speed up, slow down or turn. We measure force in newtons and draw it as an arrow: the longer the arrow, the stronger the force.',
        'When you pull a cart, friction acts the other way. If your pull is stronger than friction, the cart speeds up. If the two forces are balanced, its speed stays the same.',
      ],
      words: { force: 'a push or a pull on an object', friction: 'a force between surfaces that rub' },
      questions: [
        'Name two forces that act on a rolling ball.',
        'Why is it harder to pull a cart over sand than over tiles?',
        'Give one example of friction being useful.',
      ],
      activity:
        'Roll a toy car down a ramp onto three different surfaces. Measure how far it goes, and record your results.',
    },
    {
      title: 'The water cycle',
      picture: pictures.weather,
      paragraphs: [
        'The sun warms seas and lakes, and some of their water rises into the air as vapour. High up, the air is cold. The vapour turns into tiny droplets, which gather as clouds.',
        'When the droplets grow heavy, they fall as rain or snow. Rivers carry the water back to the sea, and its journey begins again.',
      ],
      words: { evaporation: 'the change from liquid to gas', condensation: 'the change from gas to liquid' },
      questions: [
        'Where does the energy for the water cycle come from?',
        'Why do drops form on the outside of a cold glass?',
        'Why do clothes dry faster on a windy day?',
      ],
      activity:
        'Leave one saucer of water in the sun and one in the shade. Predict which will dry first, then check every hour.',
    },
    {
      title: 'Earth and the planets',
      picture: pictures.orbits,
      paragraphs: [
        'The Sun is a star at the centre of our solar system. Eight planets travel around it, held in their orbits by the force of gravity. The four nearest are small and rocky. The other four are giants.',
        'Earth spins once a day, which gives us day and night. It takes a year to go around the Sun, while the Moon circles Earth about once a month.',
      ],
      words: {
        orbit: 'the path of one body around another',
        gravity: 'the force that pulls masses together',
      },
      questions: [
        'Why does the Sun seem to move across the sky?',
        'What keeps the Moon near Earth?',
        'Why is a year on Mars longer than a year on Earth?',
      ],
      activity: 'Use a lamp and a ball to model day and night. Draw your model and mark where it is noon.',
    },
  ],
  middle: [
    {
      title: 'Plant and animal cells',
      picture: pictures.cell,
      paragraphs: [
        'Every living thing is made of cells. A thin membrane controls what enters and leaves each one, the nucleus holds its instructions, and mitochondria release energy from food.',
        'Plant cells have three more features: a stiff wall for support, a large vacuole full of sap, and green chloroplasts that use light to make sugar.',
      ],
      words: { nucleus: 'the part that directs a cell', chloroplast: 'where photosynthesis takes place' },
      questions: [
        'Name three structures found in both plant and animal cells.',
        'Why do root cells have no chloroplasts?',
        'Explain why a plant wilts when it is short of water.',
      ],
      activity: 'Look at onion skin under a microscope. Draw four cells and label the parts you can see.',
    },
    {
      title: 'Inside the atom',
      picture: pictures.atom,
      paragraphs: [
        'All matter is built from atoms. At the centre of each is a tiny nucleus of positive protons and uncharged neutrons. Negative electrons surround it, held by an electric force.',
        'The number of protons decides the element. Lithium, shown here, always has three. A neutral atom has as many electrons as protons; if it gains or loses one, it becomes an ion.',
      ],
      words: { element: 'a substance with one kind of atom', ion: 'an atom with an electric charge' },
      questions: [
        'Which particles make up nearly all the mass of an atom?',
        'Carbon has 6 protons. How many electrons does a neutral carbon atom have?',
        'What charge does lithium have after losing one electron?',
      ],
      activity: 'Draw models of helium, carbon and oxygen, with a key for the three kinds of particle.',
    },
    {
      title: 'Electric circuits',
      picture: pictures.circuit,
      paragraphs: [
        'A current flows only around a complete loop. The battery supplies the voltage that pushes charge through the wires, and the lamp transfers the energy as light and heat.',
        'Resistance opposes the current. For many conductors, voltage equals current times resistance, so doubling the voltage doubles the current.',
      ],
      words: {
        current: 'the rate of flow of electric charge',
        resistance: 'how strongly a part opposes current',
      },
      questions: [
        'A 6 volt battery is joined to a 3 ohm lamp. Find the current.',
        'Why do lamps in series all go out when one breaks?',
        'Why are wires covered in plastic?',
      ],
      activity: 'Design a circuit in which two lamps can be switched on and off separately.',
    },
  ],
  secondary: [
    {
      title: 'DNA and inheritance',
      picture: pictures.helix,
      paragraphs: [
        'DNA is a double helix whose two strands are joined by pairs of bases: adenine with thymine, and cytosine with guanine. Because each strand determines the other, a cell can copy the molecule by separating the strands and building a new partner for each.',
        'A gene is a sequence of bases that codes for a protein. A mutation alters the sequence. Most have little effect, but they are the source of the variation on which natural selection acts.',
      ],
      words: {
        gene: 'a length of DNA that codes for a protein',
        mutation: 'a change in the sequence of bases',
      },
      questions: [
        'Write the strand that pairs with ATGCCTA.',
        'In a sample of DNA, 30% of the bases are adenine. What share is guanine?',
        'How can two healthy parents have a child with an inherited disorder?',
      ],
      activity:
        'Draw a genetic diagram for two parents who each carry one recessive allele, and give the chance of each outcome.',
    },
    {
      title: 'Projectile motion',
      picture: pictures.parabola,
      paragraphs: [
        'Once a ball leaves the hand, and if air resistance is small, the only force on it is its weight. Its horizontal velocity therefore stays constant, while its vertical velocity changes by 9.8 metres per second every second.',
        'The two motions are independent, and together they trace a parabola. On level ground the range is greatest when the launch angle is 45°.',
      ],
      words: { velocity: 'speed in a stated direction', trajectory: 'the path of a moving object' },
      questions: [
        'A stone is thrown horizontally from a cliff 20 m high. How long does it take to land?',
        'What is the acceleration of a ball at the top of its flight?',
        'Describe how air resistance changes the trajectory.',
      ],
      activity:
        'Roll a marble off a table at three speeds. Predict where it will land, then plot prediction against measurement.',
    },
    {
      title: 'Light and refraction',
      picture: pictures.prism,
      paragraphs: [
        'Light travels more slowly in glass than in air. When a ray meets the boundary at an angle, the change of speed bends it towards the normal. The refractive index of a material is the speed of light in a vacuum divided by its speed in that material.',
        'The index is slightly greater for violet light than for red. A prism therefore spreads white light into a spectrum, and raindrops do the same to make a rainbow.',
      ],
      words: {
        refraction: 'the bending of a wave as its speed changes',
        dispersion: 'the separation of light by wavelength',
      },
      questions: [
        'Glass has a refractive index of 1.5. How fast does light travel in it?',
        'Why does a pool look shallower than it is?',
        'State the two conditions for total internal reflection.',
      ],
      activity:
        'Trace a ray through a glass block at five angles. Plot the sines of the two angles and find the gradient.',
    },
  ],
};
