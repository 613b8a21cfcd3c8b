import * as pictures from '../pictures';
import type { Course } from '../textbook';

export const english: Course = {
  early: [
    {
      title: 'My red kite',
      picture: pictures.kite,
      paragraphs: [
        'I have a kite. It is red and blue. The wind takes it up, up, up!',
        'I run on the hill. I hold the string. My kite can see the whole town.',
      ],
      words: { kite: 'a toy that flies in the wind', hill: 'land that is high and round' },
      questions: [
        'What takes the kite up?',
        'Where does the child run?',
        'Say a word that sounds like hill.',
      ],
      activity: 'Draw a kite. Tell a friend about its colours.',
    },
    {
      title: 'Fin the fish',
      picture: pictures.reef,
      paragraphs: [
        'This is Fin. Fin is a big fish. He has two little friends.',
        'They swim fast. They swim slowly. They play in the sea all day.',
      ],
      words: { big: 'not small', friend: 'someone you like to play with' },
      questions: [
        'Is Fin big or little?',
        'How many friends does Fin have?',
        'Say two words that start with f.',
      ],
      activity: 'Draw a new friend for Fin. Give it a name.',
    },
    {
      title: 'Time for a story',
      picture: pictures.bookshelf,
      paragraphs: [
        'Here are my books. One is about a cat. One is about the moon.',
        'At night, Dad and I pick a book. We sit down and read it together.',
      ],
      words: { story: 'words that tell what happened', pick: 'choose one' },
      questions: ['Who reads with the child?', 'When do they read?', 'Which story do you like best?'],
      activity: 'Draw the cover of your own book.',
    },
  ],
  primary: [
    {
      title: 'The keeper’s daughter',
      picture: pictures.lighthouse,
      paragraphs: [
        'On the night of the storm, the great lamp went out. Salma’s father had hurt his ankle, so she climbed the ninety steps alone, with a spare bulb inside her coat.',
        'Her hands trembled, but she remembered what he had taught her. At last the beam swept across the water. Far below, a small fishing boat turned safely towards the harbour.',
      ],
      words: { tremble: 'to shake from cold or fear', harbour: 'a safe place for boats' },
      questions: [
        'Why did Salma climb the steps alone?',
        'Find three verbs in the past tense.',
        'Which word best describes Salma? Give a reason from the story.',
      ],
      activity: 'Imagine you were on the fishing boat. Write a letter to thank Salma.',
    },
    {
      title: 'The street library',
      picture: pictures.bookshelf,
      paragraphs: [
        'Omar had read all of his books twice. One Saturday he put them on a shelf outside his door, with a sign: “Take one, leave one.”',
        'By evening the shelf was empty, and Omar felt foolish. But the next morning he found an atlas, two comics and a book of poems. Now the whole street borrows from Omar’s library.',
      ],
      words: { atlas: 'a book of maps', borrow: 'to take something and give it back later' },
      questions: [
        'Why did Omar feel foolish?',
        'What surprised him the next morning?',
        'Write a sentence with borrow and a sentence with lend.',
      ],
      activity: 'Design a poster for a class library. Include three friendly rules.',
    },
    {
      title: 'Above the clouds',
      picture: pictures.balloons,
      paragraphs: [
        'The burner roared, and the field slowly dropped away. Lina gripped the edge of the basket. Soon the cows were smaller than beans, and the river was a thin silver thread.',
        '“How do we steer?” she asked. The pilot smiled. “We don’t. We rise or sink until we find a wind that is going our way.” Then they drifted quietly towards the horizon.',
      ],
      words: {
        drift: 'to be carried along by air or water',
        horizon: 'the line where land and sky seem to meet',
      },
      questions: [
        'How did Lina feel at the start? How do you know?',
        'What does the writer compare the river to?',
        'Write the comparative forms of small, quiet and beautiful.',
      ],
      activity: 'Draw your street as it would look from a balloon. Describe it in four sentences.',
    },
  ],
  middle: [
    {
      title: 'A town with two voices',
      picture: pictures.town,
      paragraphs: [
        'At dawn, the old town whispers. Shutters creak, a broom scratches the pavement, and the smell of bread slips under every door. By noon it is shouting: traders call out their prices while bicycles rattle through the lanes.',
        'My grandmother prefers the first voice, and I used to prefer the second. Since we moved away, I have found that I miss them both.',
      ],
      words: {
        imagery: 'language that appeals to the senses',
        contrast: 'a clear difference between two things',
      },
      questions: [
        'Which senses does the writer appeal to?',
        'Find two places where the town is described as a person.',
        'What does the last sentence tell us about the narrator?',
      ],
      activity: 'Describe a place you know at two different times of day. Use at least three senses.',
    },
    {
      title: 'The long way down',
      picture: pictures.valley,
      paragraphs: [
        'We had been walking for five hours when the fog arrived. The summit was only minutes away, yet our guide shook her head. “The mountain will still be here next year,” she said. “I want to be sure that you are, too.”',
        'I sulked all the way down. It was only that night, listening to the storm from a warm bed, that I understood how much courage it takes to turn back.',
      ],
      words: { summit: 'the highest point of a mountain', narrator: 'the person who tells a story' },
      questions: [
        'Why did the guide decide to turn back?',
        'How do the narrator’s feelings change?',
        'Rewrite the guide’s words as reported speech.',
      ],
      activity: 'Tell the same story as an entry in the guide’s diary.',
    },
    {
      title: 'Sailing with the seasons',
      picture: pictures.dhow,
      paragraphs: [
        'For centuries, sailors crossed the Indian Ocean by following the monsoon. Its winds blow from the north-east in winter and from the south-west in summer, so a crew could leave on one and return on the other.',
        'While they waited in foreign ports, they exchanged more than cargo. Recipes, songs and words were carried home too, and many are still in use today.',
      ],
      words: { monsoon: 'a wind that changes with the season', cargo: 'goods carried by a ship' },
      questions: [
        'Why did crews have to wait in foreign ports?',
        'Find a sentence in the passive voice.',
        'Summarise the passage in no more than twenty words.',
      ],
      activity: 'List five words your language has borrowed. Find out where each one came from.',
    },
  ],
  secondary: [
    {
      title: 'In praise of slow reading',
      picture: pictures.bookshelf,
      paragraphs: [
        'We have never read so many words, nor finished so few pages. Messages and headlines train the eye to skim, and skimming has its uses. No one needs to linger over a bus timetable.',
        'Some writing, however, gives up its meaning only at walking pace. A good argument asks us to hold one idea in mind while we weigh the next. To read slowly is to allow that the author may know something we do not, and that we might close the book a little changed.',
      ],
      words: { skim: 'to read quickly for the main points', concession: 'a point granted to the other side' },
      questions: [
        'State the writer’s main claim in your own words.',
        'What concession does the writer make, and why?',
        'Explain the effect of the phrase “at walking pace”.',
      ],
      activity: 'Plan a reply that defends fast reading. Note your claim, two reasons and one concession.',
    },
    {
      title: 'The view from far away',
      picture: pictures.orbits,
      paragraphs: [
        'Astronauts often say that they went to study space and came home thinking about Earth. From orbit, few borders can be seen. The atmosphere, which seems endless from the ground, shrinks to a thin blue line.',
        'Critics argue that the money spent on exploration would be better used at home. Yet satellites now warn us of storms, guide our ships and measure our harvests. Perhaps we had to leave the planet in order to learn how to look after it.',
      ],
      words: {
        perspective: 'a particular way of seeing something',
        paradox: 'a truth that seems to contradict itself',
      },
      questions: [
        'How does the view from orbit change the astronauts’ thinking?',
        'What evidence does the writer use to answer the critics?',
        'Identify the paradox in the final sentence.',
      ],
      activity: 'Prepare a two-minute speech for or against spending public money on space exploration.',
    },
    {
      title: 'The last keeper',
      picture: pictures.lighthouse,
      paragraphs: [
        'For thirty-one years, Yusuf had climbed the tower at dusk. Tonight the lamp would light itself. The engineers had been polite, and their machine was undeniably better than he was. It would never oversleep, and it would never grow old.',
        'He packed his books and carried them down to the boat. Halfway across the bay he stopped rowing and looked back. The beam passed over him, steady and indifferent. It occurred to him that he had never once seen it from the sea. It was, he had to admit, very beautiful.',
      ],
      words: {
        indifferent: 'showing no interest or concern',
        irony: 'a gap between what we expect and what is',
      },
      questions: [
        'What is Yusuf’s attitude to the machine? Support your answer.',
        'Why does the writer use the past perfect in the first paragraph?',
        'What is ironic about the ending?',
      ],
      activity:
        'Write the opening of a story about someone’s last day at work. Suggest their feelings without naming them.',
    },
  ],
};
