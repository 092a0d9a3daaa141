buildscript {
    repositories {
        mavenCentral()
    }
    dependencies {
        classpath("org.jetbrains.kotlin.plugin.compose:org.jetbrains.kotlin.plugin.compose.gradle.plugin:${rootProject.ext.kotlinVersion}")
    }
}

evaluationDependsOn(':app')
def phone = project(':app')

apply plugin: "com.android.application"
apply plugin: "org.jetbrains.kotlin.android"
apply plugin: "org.jetbrains.kotlin.plugin.compose"

def iconFolder = layout.buildDirectory.dir('phone-icon').get().asFile

android {
    namespace 'app.vireo.watch'
    compileSdk rootProject.ext.compileSdkVersion

    defaultConfig {
        // Messages pass only between apps that have the same id and the same signing key.
        applicationId phone.android.defaultConfig.applicationId
        minSdkVersion 30
        targetSdkVersion rootProject.ext.targetSdkVersion
        // Google Play needs a code that no phone build has.
        versionCode 1000000 + phone.android.defaultConfig.versionCode
        versionName phone.android.defaultConfig.versionName
    }
    buildTypes {
        release {
            signingConfig phone.android.signingConfigs.findByName('release')
            minifyEnabled true
            proguardFiles getDefaultProguardFile("proguard-android-optimize.txt")
        }
    }
    buildFeatures {
        compose true
    }
    compileOptions {
        sourceCompatibility JavaVersion.VERSION_17
        targetCompatibility JavaVersion.VERSION_17
    }
    sourceSets {
        main.assets.srcDir '../generated'
        main.res.srcDir iconFolder
    }
}

kotlin {
    jvmToolchain(17)
}

def generateWatchAssets = tasks.register('generateWatchAssets', Exec) {
    def npm = System.getProperty('os.name').startsWith('Windows') ? 'npm.cmd' : 'npm'
    workingDir rootDir.parentFile
    commandLine npm, 'run', '-s', 'watch-assets'
}

def copyPhoneIcon = tasks.register('copyPhoneIcon', Sync) {
    from(phone.file('src/main/res')) {
        include 'mipmap-*/**', 'values/colors.xml'
    }
    into iconFolder
}

tasks.named('preBuild') {
    dependsOn generateWatchAssets, copyPhoneIcon
}

dependencies {
    implementation("androidx.activity:activity-compose:1.10.1")
    implementation("androidx.compose.foundation:foundation:1.8.3")
    implementation("androidx.core:core-splashscreen:1.0.1")
    implementation("androidx.wear.compose:compose-foundation:1.5.0")
    implementation("androidx.wear.compose:compose-material:1.5.0")
    implementation("androidx.wear.compose:compose-navigation:1.5.0")
    implementation("com.google.android.gms:play-services-wearable:19.0.0")

    testImplementation("junit:junit:4.13.2")
    // Android's own org.json is an empty shell in unit tests.
    testImplementation("org.json:json:20240303")
}
