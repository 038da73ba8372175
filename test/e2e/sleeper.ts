import { answerTo } from "../fakes/steps";

export const problemOf = ({ page }) =>
  page.getByRole("heading", { name: /\d [+×] \d/ });

export const answerOf = ({ page }) =>
  page.getByRole("status", { name: "Answer" });

export async function rightAnswer(phone) {
  return answerTo(await problemOf(phone).textContent());
}

export async function tapIn(phone, number) {
  for (const digit of String(number)) await phone.button(digit).tap();
}

export async function solve(phone, problems = 1) {
  for (let solved = 0; solved < problems; solved += 1) {
    await tapIn(phone, await rightAnswer(phone));
    await phone.button("Submit").tap();
  }
}

export function shakePhone({ page }, times) {
  return page.evaluate((shakes) => {
    for (let done = 0; done < shakes; done += 1) {
      window.phone.advance(300);
      window.phone.accelerate(3);
    }
  }, times);
}
