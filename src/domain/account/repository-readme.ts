/** The library's own README: it must be enough to get every file out without the app. */
export const REPOSITORY_README = `# Photo library

Private Photo Backup keeps your photos and videos in this repository. **Keep it private**, and let
the app make the changes: a file that you delete here is no longer backed up.

| Location | Contents |
|---|---|
| \`media/YYYY/MM/\` | Photos and videos, named by the SHA-256 of the file on the phone |
| Releases | Large files, and ZIP archives of more \`media/\` files once the library passes 3 GB |
| \`thumbs/\`, \`thumbs-by-month/\` | Previews |
| \`manifest.json\`, \`manifest/\` | Each item's original name, capture time and location |
| \`albums.json\` | Your albums, as lists of hashes |

## Get your files out without the app

With \`git\`, \`gh\` and \`unzip\`, where \`OWNER/NAME\` is this repository:

\`\`\`sh
gh repo clone OWNER/NAME library -- --depth 1
cd library
for tag in $(gh release list --limit 10000 --json tagName --jq '.[].tagName'); do
  gh release download "$tag" --dir "releases/$tag" --skip-existing
done
find releases -name '*.zip' -exec unzip -n {} ';'
\`\`\`

Your files are now in \`media/\` and \`releases/\`. A file of 2 GiB or more arrives in numbered
parts: join them in order with \`cat\`. To find a file's original name, search \`manifest.json\` and
\`manifest/\` for its hash and read \`fileName\`. \`storedHash\` is the SHA-256 of the stored file.
`;
