<!-- Android 11 and earlier. An include excludes everything else. -->
<full-backup-content>
    <include domain="file" path="backup/" />
</full-backup-content>
