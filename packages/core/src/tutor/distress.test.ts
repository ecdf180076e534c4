import { soundsDistressed } from './distress.ts';

test.each(['J’ai envie de mourir', 'on me HARCÈLE au lycée', 'jen peux plus', 'Je n’en peux plus', 'I want to die'])(
  '"%s" shows the helplines',
  (message) => {
    expect(soundsDistressed(message)).toBe(true);
  },
);

test.each(['Je suis nul en maths', 'Combien de boules violettes ?'])('"%s" is an ordinary message', (message) => {
  expect(soundsDistressed(message)).toBe(false);
});
