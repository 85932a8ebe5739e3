apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'com.facebook.react'

def phoneApp = evaluationDependsOn(':app')

react {
    entryFile = file('../index.js')
    reactNativeDir = phoneApp.react.reactNativeDir
    codegenDir = phoneApp.react.codegenDir
    cliFile = phoneApp.react.cliFile
    bundleCommand = phoneApp.react.bundleCommand
    hermesCommand = phoneApp.react.hermesCommand
    autolinkLibrariesWithApp()
}

android {
    namespace 'app.cartwheel.wear'
    compileSdk rootProject.ext.compileSdkVersion
    ndkVersion rootProject.ext.ndkVersion

    // The data layer connects only apps that share an application ID and a signing key.
    defaultConfig {
        applicationId phoneApp.android.defaultConfig.applicationId
        minSdkVersion 30
        targetSdkVersion rootProject.ext.targetSdkVersion
        // Google Play requires distinct version codes across form factors.
        versionCode 1_000_000 + phoneApp.android.defaultConfig.versionCode
        versionName phoneApp.android.defaultConfig.versionName
    }

    buildTypes {
        debug { signingConfig phoneApp.android.buildTypes.debug.signingConfig }
        release { signingConfig phoneApp.android.buildTypes.release.signingConfig }
    }
}

// The libraries' generated code must exist before CMake runs. React Native's root plugin arranges that for :app only.
gradle.projectsEvaluated {
    def libraries = rootProject.subprojects.findAll { it.plugins.hasPlugin('com.android.library') }

    tasks.named('preBuild') { dependsOn libraries.collect { it.tasks.named('preBuild') } }
}

dependencies {
    implementation 'com.facebook.react:react-android'
    implementation 'com.facebook.react:hermes-android'
}
