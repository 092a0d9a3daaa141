<!-- Nothing goes to a cloud. A direct move to a new device takes the user's words, and no sign-in. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="vireo"/>
  </device-transfer>
</data-extraction-rules>
