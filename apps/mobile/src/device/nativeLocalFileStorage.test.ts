import { File, Paths } from "expo-file-system";

import { nativeLocalFileStorage as storage } from "./nativeLocalFileStorage";

async function savePickedFile(localId: string) {
  const pickedFile = new File(Paths.cache, "picked.pdf");
  pickedFile.write(`content of ${localId}`);
  await storage.saveFile(localId, pickedFile.uri);
}

afterEach(async () => storage.deleteFiles(await storage.listLocalIds()));

it("keeps a picked file outside the purgeable cache", async () => {
  await savePickedFile("first");

  const uri = await storage.getFileUri("first");

  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe("content of first");
});

it("creates a form part that refers to the stored file", async () => {
  await savePickedFile("first");

  expect(await storage.createFormPart("first", "application/pdf")).toEqual({
    uri: await storage.getFileUri("first"),
    name: "first",
    type: "application/pdf",
  });
});

it("creates no form part for a missing file", async () => {
  expect(await storage.createFormPart("missing", "application/pdf")).toBeNull();
});

it("deletes only the given files", async () => {
  await savePickedFile("first");
  await savePickedFile("second");

  await storage.deleteFiles(["first"]);

  expect(await storage.listLocalIds()).toEqual(["second"]);
});

it("ignores the deletion of a missing file", async () => {
  await expect(storage.deleteFiles(["missing"])).resolves.toBeUndefined();
});
