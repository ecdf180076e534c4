import { codeProblem, emailProblem, passwordProblem } from './credentials.ts';

test.each([
  ['lea@example.com', undefined],
  [' Lea.Martin+bac@Lycee.ac-paris.FR\u00a0', undefined],
  ["n'diaye@example.com", undefined],
  ['  ', 'emailMissing'],
  ['lea@example', 'emailInvalid'],
  ['lea@example,com', 'emailInvalid'],
  ['lea martin@example.com', 'emailInvalid'],
  ['lea@example.com, hugo@example.com', 'emailInvalid'],
  ['lea@example.com\r\nBcc: hugo@example.com', 'emailInvalid'],
  [`${'a'.repeat(250)}@example.com`, 'emailInvalid'],
])('the address %j has the problem %s', (email, problem) => expect(emailProblem(email)).toBe(problem));

test.each([
  ['trois petits chats', undefined],
  ['court', 'passwordTooShort'],
  ['𝑥𝑦𝑧𝑡𝑢', 'passwordTooShort'],
  ['0612345678', 'passwordTooSimple'],
  ['abababababab', 'passwordTooSimple'],
  ['abcde'.repeat(41), 'passwordTooLong'],
])('the password %j has the problem %s', (password, problem) => expect(passwordProblem(password)).toBe(problem));

test.each([
  ['012345', undefined],
  [' 012 345\n', undefined],
  ['12345', 'codeInvalid'],
  ['O12345', 'codeInvalid'],
])('the code %j has the problem %s', (code, problem) => expect(codeProblem(code)).toBe(problem));
