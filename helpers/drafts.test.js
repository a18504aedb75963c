import { checkEdits, posterText, templateOf } from "./drafts";
import { EMPTY_PET } from "./petForm";

const missingAt = "2027-01-12T09:20:00Z";

test.each(["post", "poster"])("a %s never holds the microchip text", (kind) => {
  const pet = { ...EMPTY_PET, idInfo: "SECRET", marks: "Bent tail" };
  const text = JSON.stringify(templateOf(kind, pet, missingAt));
  expect(text).toContain("Marks: Bent tail.");
  expect(text).not.toContain("SECRET");
});

test("a name too long for the headline is left out, not cut", () => {
  const pet = { ...EMPTY_PET, name: "n".repeat(200) };
  expect(templateOf("post", pet, missingAt).headline).toBe("Lost pet");
});

test("only edited sections and the photo are stored", () => {
  const template = templateOf("poster", EMPTY_PET, missingAt);
  const edits = { contact: " 110 ", photo: "a.jpg", isPicking: true };
  expect(checkEdits(template, edits)).toEqual({
    clean: { contact: "110", photo: "a.jpg" },
    errors: {},
  });
});

test("a poster keeps a few lines and runs many together", () => {
  expect(posterText("a\n\n\n b\n")).toBe("a\nb");
  expect(posterText("a\n".repeat(9))).toBe(Array(9).fill("a").join(" · "));
});

test("a poster cannot break a phone number across lines", () => {
  expect(posterText("Ring 090-0123 4567 or e-mail")).toBe(
    "Ring 090-\u20600123\u00a04567 or e-mail",
  );
});
