import { dependencies } from "../../package.json";
import licenses from "../../src/generated/licenses.json";

test("the license list names every dependency", () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
