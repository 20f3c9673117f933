<?xml version="1.0" encoding="utf-8"?>
<!-- android:allowBackup="false" disables cloud backup. Transfer to a new phone follows these rules. -->
<data-extraction-rules>
  <device-transfer>
    <!-- The catalog and its images. -->
    <include domain="file" path="." />
    <!-- Settings. -->
    <include domain="database" path="." />
    <!-- The sync credentials, whose encryption key cannot leave the old phone. -->
    <exclude domain="file" path="datastore" />
  </device-transfer>
</data-extraction-rules>
