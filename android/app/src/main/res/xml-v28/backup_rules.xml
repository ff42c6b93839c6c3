<!-- API 28 to 30. The file domain holds both the photos and AsyncStorage's database. -->
<full-backup-content>
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
